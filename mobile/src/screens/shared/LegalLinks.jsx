import { useNavigation } from "@react-navigation/native";
import { XStack } from "@tamagui/stacks";
import { AppText } from "../../components/base/AppText";
import { PressableArea } from "../../components/base/PressableArea";
import { SIZES } from "../../theme/designTokens";

const LINK_LABELS = { privacy: "Privacy notice", terms: "Terms" };
const LINK_STYLE = { minHeight: SIZES.touchTarget, justifyContent: "center", paddingHorizontal: 8 };

export function LegalLinks() {
  const navigation = useNavigation();

  return (
    <XStack justifyContent="center" flexWrap="wrap">
      {Object.entries(LINK_LABELS).map(([page, label]) => (
        <PressableArea
          key={page}
          role="link"
          style={LINK_STYLE}
          onPress={() => navigation.navigate("Legal", { page })}
        >
          <AppText
            variant="caption"
            color="foregroundMuted"
            style={{ textDecorationLine: "underline" }}
          >
            {label}
          </AppText>
        </PressableArea>
      ))}
    </XStack>
  );
}
