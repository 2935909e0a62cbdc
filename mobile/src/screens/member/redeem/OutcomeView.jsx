import {
  formatCopenhagenDate,
  formatCopenhagenDateTime,
  formatCopenhagenTime,
  formatDkk,
  getCopenhagenDate
} from "@fyraften/domain";
import { useNavigation } from "@react-navigation/native";
import { Theme } from "@tamagui/core";
import { YStack } from "@tamagui/stacks";
import CloudOff from "lucide-react-native/icons/cloud-off";
import X from "lucide-react-native/icons/x";
import { useEffect } from "react";
import { ActionButton } from "../../../components/base/ActionButton";
import { AppText } from "../../../components/base/AppText";
import { ScreenLayout } from "../../../components/base/ScreenLayout";
import { useAnnouncement } from "../../../components/base/useAnnouncement";
import { useQueueEntries, useRedemptionQueue } from "../../../state/redemptions/useRedemptionQueue";
import { useServices } from "../../../state/ServicesContext";
import { useAccount } from "../../../state/session/SessionProvider";
import { SIZES } from "../../../theme/designTokens";
import { getRefusalExplanation } from "./getRefusalExplanation";
import { OutcomeBadge } from "./OutcomeBadge";
import { ReceiptCard } from "./ReceiptCard";
import { useConfirmMetrics } from "./useConfirmMetrics";

const OUTCOMES = {
  recorded: { title: "Confirmed", color: "live", haptic: "playSuccess" },
  queued: { title: "Saved offline", color: "highlight", haptic: "playWarning", icon: CloudOff },
  refused: { title: "Not recorded", color: "danger", haptic: "playError", icon: X }
};

/** The result of a confirmation. A queued one changes to the server's answer when that arrives. */
export function OutcomeView({ member, confirmedEntry, previousTotalDkk }) {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const queue = useRedemptionQueue();
  const { isCompact } = useConfirmMetrics();
  const entry =
    useQueueEntries().find(({ clientId }) => clientId === confirmedEntry.clientId) ??
    confirmedEntry;
  const { title, color, haptic, icon } = OUTCOMES[entry.status];
  const footnote = useFootnote(entry, previousTotalDkk);

  useAnnouncement(title);
  useEffect(() => void haptics[haptic](), [haptic, haptics]);

  function closeScreen() {
    if (entry.hasNotice) queue.dismissNotice(entry.clientId);
    navigation.popToTop();
  }

  const isRefused = entry.status === "refused";
  const contentContainerStyle = {
    gap: isCompact ? 8 : 12,
    paddingHorizontal: SIZES.gutter,
    paddingTop: isCompact ? 4 : 36
  };
  return (
    <Theme name="day">
      <ScreenLayout
        backgroundColor={color}
        statusBarStyle="dark"
        scrollViewProps={{ contentContainerStyle, alwaysBounceVertical: false }}
        footer={<ActionButton label="Done" onPress={closeScreen} />}
      >
        <OutcomeBadge key={entry.status} size={isCompact ? 72 : 120} icon={icon} color={color} />
        <YStack gap={isCompact ? 0 : 6} paddingVertical={isCompact ? 0 : 8}>
          <AppText role="heading" variant={isCompact ? "title" : "display"} align="center">
            {title}
          </AppText>
          <AppText align="center">{formatCopenhagenDateTime(new Date(entry.redeemedAt))}</AppText>
        </YStack>
        {isRefused && (
          <AppText variant="bodyStrong" align="center">
            {footnote}
          </AppText>
        )}
        <ReceiptCard member={member} entry={entry} isCompact={isCompact} />
        {!isRefused && (
          <AppText variant="caption" align="center">
            {footnote}
          </AppText>
        )}
      </ScreenLayout>
    </Theme>
  );
}

function useFootnote({ status, reason, estSavingDkk }, previousTotalDkk) {
  const today = getCopenhagenDate(useServices().clock.getNow());
  const checkedAt = new Date(useAccount().checkedAt);
  const totalDkk = previousTotalDkk + estSavingDkk;

  if (status === "refused") return getRefusalExplanation(reason);
  if (status === "recorded") {
    return totalDkk > 0
      ? `That makes ${formatDkk(totalDkk)} saved since you joined.`
      : "Enjoy your fyraften.";
  }
  const day =
    getCopenhagenDate(checkedAt) === today ? "today" : formatCopenhagenDate(checkedAt, "d MMMM");
  return `The PIN is checked as soon as this phone is back online. Membership last checked ${day} at ${formatCopenhagenTime(checkedAt)}.`;
}
