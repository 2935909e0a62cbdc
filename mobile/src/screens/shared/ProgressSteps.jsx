import { XStack, YStack } from "@tamagui/stacks";
import Check from "lucide-react-native/icons/check";
import Clock from "lucide-react-native/icons/clock";
import PartyPopper from "lucide-react-native/icons/party-popper";
import X from "lucide-react-native/icons/x";
import { AppText } from "../../components/base/AppText";
import { Icon } from "../../components/base/Icon";
import { SIZES, STATUS_TONES } from "../../theme/designTokens";

const STEP_STATES = {
  done: { icon: Check, tone: "live" },
  waiting: { icon: Clock, tone: "highlight" },
  failed: { icon: X, tone: "danger" },
  upcoming: { icon: PartyPopper, tone: "neutral" }
};

/** A timeline of `steps`, each `{ title, detail, state }`. `state` is a key of STEP_STATES. */
export function ProgressSteps({ steps }) {
  return (
    <YStack>
      {steps.map(({ title, detail, state }, index) => {
        const { backgroundColor, color } = STATUS_TONES[STEP_STATES[state].tone];
        const isLast = index === steps.length - 1;
        return (
          <XStack key={title} accessible gap={12}>
            <YStack alignItems="center">
              <YStack padding={8} borderRadius="round" backgroundColor={backgroundColor}>
                <Icon icon={STEP_STATES[state].icon} size={16} color={color} />
              </YStack>
              {!isLast && <YStack flex={1} width={SIZES.outline} backgroundColor="borderSubtle" />}
            </YStack>
            <YStack flex={1} paddingBottom={isLast ? 0 : 16}>
              <AppText variant="bodyStrong">{title}</AppText>
              <AppText variant="caption" color="foregroundMuted">
                {detail}
              </AppText>
            </YStack>
          </XStack>
        );
      })}
    </YStack>
  );
}
