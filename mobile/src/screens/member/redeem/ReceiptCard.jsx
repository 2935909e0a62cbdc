import { formatDkk, getRedemptionReference } from "@fyraften/domain";
import { XStack, YStack } from "@tamagui/stacks";
import { AppText } from "../../../components/base/AppText";
import { ContentCard } from "../../../components/base/ContentCard";
import { DetailRow } from "../../../components/base/DetailRow";
import { Divider } from "../../../components/base/Divider";
import { CardPhoto } from "../card/CardPhoto";
import { LiveRing } from "../card/LiveClock";

export function ReceiptCard({ member, entry, isCompact }) {
  return (
    <ContentCard
      padding={isCompact ? 12 : 20}
      gap={isCompact ? 4 : 10}
      borderRadius={isCompact ? "panel" : "card"}
      borderColor="foreground"
    >
      <XStack alignItems="center" gap={12} paddingBottom={2}>
        <CardPhoto member={member} size={isCompact ? 44 : 56} borderRadius="input" />
        <YStack flex={1}>
          <AppText variant={isCompact ? "subhead" : "heading"} numberOfLines={2}>
            {member.fullName}
          </AppText>
          <AppText color="foregroundMuted" isTabular>
            {member.memberNumber}
          </AppText>
        </YStack>
        <LiveRing size={isCompact ? 44 : 48} color="foreground" />
      </XStack>
      <Divider />
      <DetailRow label="Venue" value={entry.venueName} />
      <DetailRow label="Offer" value={entry.discountText} />
      {entry.status !== "refused" && (
        <DetailRow label="You save about" value={formatDkk(entry.estSavingDkk || null)} />
      )}
      <DetailRow label="Reference" value={getRedemptionReference(entry.clientId)} />
    </ContentCard>
  );
}
