import { XStack, YStack } from "@tamagui/stacks";
import { useDevice } from "./DeviceContext";
import { ListRow } from "./ListRow";

/** A ListRow that is one switch, so that the whole row is its touch target. */
export function SwitchRow({ title, isOn, isDisabled = false, onChange, ...rowProps }) {
  const { haptics } = useDevice();

  function handlePress() {
    haptics.playSelection();
    onChange(!isOn);
  }

  return (
    <ListRow
      role="switch"
      aria-label={title}
      accessibilityHint={rowProps.subtitle}
      aria-checked={isOn}
      disabled={isDisabled}
      title={title}
      onPress={handlePress}
      trailing={
        <XStack
          width={52}
          padding={4}
          borderRadius="round"
          opacity={isDisabled ? 0.5 : 1}
          backgroundColor={isOn ? "primary" : "borderStrong"}
        >
          <YStack
            width={24}
            height={24}
            borderRadius="round"
            backgroundColor="surface"
            transition="quick"
            x={isOn ? 20 : 0}
          />
        </XStack>
      }
      {...rowProps}
    />
  );
}
