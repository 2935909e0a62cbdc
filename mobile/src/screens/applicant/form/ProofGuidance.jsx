import { XStack } from "@tamagui/stacks";
import EyeOff from "lucide-react-native/icons/eye-off";
import Lock from "lucide-react-native/icons/lock";
import ScanText from "lucide-react-native/icons/scan-text";
import { AppText } from "../../../components/base/AppText";
import { ContentCard } from "../../../components/base/ContentCard";
import { Icon } from "../../../components/base/Icon";

const GUIDANCE_ROWS = [
  {
    icon: ScanText,
    text: "The reviewer needs your name, your employer and a recent date. A screenshot of a PDF is fine."
  },
  { icon: EyeOff, text: "Cover your CPR number and your pay. We never store what's underneath." },
  { icon: Lock, text: "Only reviewers see it, and it's deleted when you're approved." }
];

export function ProofGuidance() {
  return (
    <ContentCard>
      {GUIDANCE_ROWS.map(({ icon, text }) => (
        <XStack key={text} gap={12}>
          <Icon icon={icon} size={18} />
          <AppText variant="caption" color="foregroundMuted" flex={1}>
            {text}
          </AppText>
        </XStack>
      ))}
    </ContentCard>
  );
}
