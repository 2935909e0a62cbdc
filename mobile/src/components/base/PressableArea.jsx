import { Pressable } from "react-native";

const PRESSED_STYLE = { opacity: 0.7 };

/** The base of every control: a role, and a visible pressed state. */
export function PressableArea({ role = "button", style, ...pressableProps }) {
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [style, pressed && PRESSED_STYLE]}
      {...pressableProps}
    />
  );
}
