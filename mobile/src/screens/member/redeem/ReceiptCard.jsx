import { formatDkk, getRedemptionReference } from "@fyraften/domain";
import { XStack, YStack } from "@tamagui/stacks";
import { AppText } from "../../../components/base/AppText";
import { ContentCard } from "../../../components/base/ContentCard";
import { Divider } from "../../../components/base/Divider";
import { useIsTextLarge } from "../../../components/base/useIsTextLarge";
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
  // With large text a value that does not fit beside its label moves below it.
  const canWrap = useIsTextLarge();

  return (
    <XStack
      accessible
      flexWrap={canWrap ? "wrap" : "nowrap"}
      justifyContent="space-between"
      columnGap={16}
      paddingVertical={canWrap ? 4 : 0}
    >
      <AppText color="foregroundMuted" style={{ flexShrink: 0 }}>
        {label}
      </AppText>
      <AppText
        variant="bodyStrong"
        align={canWrap ? "left" : "right"}
        numberOfLines={canWrap ? undefined : 2}
      >
        {value}
      </AppText>
    </XStack>
  );
}
