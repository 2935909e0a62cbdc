import { formatDiscount, formatDkk, getEstimatedSavingDkk } from "@fyraften/domain";
import { YStack } from "@tamagui/stacks";
import { AppText } from "../base/AppText";
import { ContentCard } from "../base/ContentCard";

export function SavingPanel({ offer }) {
  return (
    <ContentCard variant="muted" flexDirection="row" alignItems="center" paddingVertical={12}>
      <YStack flex={1}>
        <AppText variant="heading">{formatDiscount(offer)}</AppText>
        <AppText>{offer.title}</AppText>
      </YStack>
      <YStack accessible maxWidth="45%">
        <AppText variant="caption" align="right">
          You save about
        </AppText>
        <AppText variant="heading" align="right">
          {formatDkk(getEstimatedSavingDkk(offer))}
        </AppText>
      </YStack>
    </ContentCard>
  );
}
