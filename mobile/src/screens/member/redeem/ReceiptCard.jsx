import { formatDkk, getRedemptionReference } from "@fyraften/domain";
import { XStack, YStack } from "@tamagui/stacks";
import { ContentCard } from "../../../components/base/ContentCard";
import { Divider } from "../../../components/base/Divider";
import { CardPhoto } from "../card/CardPhoto";
import { CardText } from "../card/CardText";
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
          <CardText variant={isCompact ? "subhead" : "heading"} numberOfLines={2}>
            {member.fullName}
          </CardText>
          <CardText color="foregroundMuted" isTabular>
            {member.memberNumber}
          </CardText>
        </YStack>
        <LiveRing size={isCompact ? 44 : 48} color="foreground" />
      </XStack>
      <Divider />
      <ReceiptRow label="Venue" value={entry.venueName} />
      <ReceiptRow label="Offer" value={entry.offerTitle} />
      <ReceiptRow label="Discount" value={entry.discountText} />
      {entry.status !== "refused" && (
        <ReceiptRow label="You save about" value={formatDkk(entry.estSavingDkk || null)} />
      )}
      <ReceiptRow label="Reference" value={getRedemptionReference(entry.clientId)} />
    </ContentCard>
  );
}

function ReceiptRow({ label, value }) {
  return (
    <XStack accessible gap={16}>
      <CardText color="foregroundMuted" style={{ flexShrink: 0 }}>
        {label}
      </CardText>
      <CardText variant="bodyStrong" align="right" flex={1} numberOfLines={2}>
        {value}
      </CardText>
    </XStack>
  );
}
