import { formatDkk } from "@fyraften/domain";
import { useNavigation } from "@react-navigation/native";
import { XStack, YStack } from "@tamagui/stacks";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import CloudOff from "lucide-react-native/icons/cloud-off";
import { AppText } from "../../../components/base/AppText";
import { ContentCard } from "../../../components/base/ContentCard";
import { Icon } from "../../../components/base/Icon";
import { StatusTag } from "../../../components/base/StatusTag";
import { useQueueEntries } from "../../../state/redemptions/useRedemptionQueue";
import { useOwnMember } from "../../../state/useOwnMember";
import { formatCount } from "../../../utils/textFormats";

/** The member's total saving, as a button that opens History unless `isLink` is false. */
export function SavingsSummary({ isLink = true }) {
  const navigation = useNavigation();
  const { data: member } = useOwnMember();
  const queuedCount = useQueueEntries().filter((entry) => entry.status === "queued").length;
  if (!member) return null;

  const total = formatDkk(member.totalSavingDkk);
  const visits = formatCount(member.redemptionCount, "visit");
  return (
    <ContentCard
      variant="muted"
      gap={8}
      paddingVertical={12}
      label={`History: ${total} saved so far, ${visits}`}
      onPress={isLink ? () => navigation.navigate("History") : undefined}
    >
      <XStack flexWrap="wrap" alignItems="center" columnGap={4}>
        <YStack flexGrow={1}>
          <AppText variant="caption">Saved so far</AppText>
          <AppText variant="heading">{total}</AppText>
        </YStack>
        <XStack alignItems="center" gap={4}>
          <AppText variant="bodyStrong">{visits}</AppText>
          {isLink && <Icon icon={ChevronRight} />}
        </XStack>
      </XStack>
      {isLink && queuedCount > 0 && (
        <StatusTag tone="highlight" icon={CloudOff} label={`${queuedCount} waiting for signal`} />
      )}
    </ContentCard>
  );
}
