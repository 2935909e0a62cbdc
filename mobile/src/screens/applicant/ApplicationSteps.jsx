import { formatCopenhagenDateTime } from "@fyraften/domain";
import { XStack, YStack } from "@tamagui/stacks";
import Check from "lucide-react-native/icons/check";
import Clock from "lucide-react-native/icons/clock";
import IdCard from "lucide-react-native/icons/id-card";
import X from "lucide-react-native/icons/x";
import { AppText } from "../../components/base/AppText";
import { Icon } from "../../components/base/Icon";
import { SIZES, STATUS_TONES } from "../../theme/designTokens";

const STEP_STATES = {
  done: { icon: Check, tone: "live" },
  waiting: { icon: Clock, tone: "highlight" },
  failed: { icon: X, tone: "danger" },
  upcoming: { icon: IdCard, tone: "neutral" }
};

/** The application's progress, from submission to the card. */
export function ApplicationSteps({ application }) {
  const steps = listSteps(application);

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

function listSteps({ status, submittedAt, decidedAt }) {
  const formatInstant = (instant) => formatCopenhagenDateTime(new Date(instant));
  const submission = { title: "Submitted", detail: formatInstant(submittedAt), state: "done" };

  if (status === "rejected") {
    return [submission, { title: "Checked", detail: formatInstant(decidedAt), state: "failed" }];
  }
  if (status === "approved") {
    return [
      submission,
      { title: "Checked", detail: formatInstant(decidedAt), state: "done" },
      { title: "Your card", detail: "It opens here in a moment.", state: "waiting" }
    ];
  }
  return [
    submission,
    { title: "Checked by a person", detail: "We'll e-mail you the answer.", state: "waiting" },
    { title: "Your card", detail: "Offers, events and friends open with it.", state: "upcoming" }
  ];
}
