import { ScrollView } from "react-native";
import { SIZES } from "../../theme/designTokens";

/** One scrolling line of chips that reaches the screen's edges from inside the gutter. */
export function ChipRow({ children }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ flexGrow: 0, flexShrink: 0, marginHorizontal: -SIZES.gutter }}
      contentContainerStyle={{ gap: 8, paddingHorizontal: SIZES.gutter }}
    >
      {children}
    </ScrollView>
  );
}
