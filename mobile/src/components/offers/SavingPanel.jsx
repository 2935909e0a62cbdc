import { formatDiscount, formatDkk, getEstimatedSavingDkk } from "@fyraften/domain";
import { XStack, YStack } from "@tamagui/stacks";
import { AppText } from "../base/AppText";
import { ContentCard } from "../base/ContentCard";
import { useIsTextLarge } from "../base/useIsTextLarge";

const MAX_COLUMN_TITLE_LENGTH = 30;

/** The discount beside the saving, or above it when the title or the text size needs the width. */
export function SavingPanel({ offer }) {
  const isStacked = useIsTextLarge() || offer.title.length > MAX_COLUMN_TITLE_LENGTH;
  const discount = (
    <>
      <AppText variant="heading">{formatDiscount(offer)}</AppText>
      <AppText>{offer.title}</AppText>
    </>
  );
  const saving = (
    <>
      <AppText variant="caption">You save about</AppText>
      <AppText variant="heading">{formatDkk(getEstimatedSavingDkk(offer))}</AppText>
    </>
  );

  if (isStacked) {
    return (
      <ContentCard variant="muted" gap={8} paddingVertical={12}>
        <YStack>{discount}</YStack>
        <XStack
          accessible
          flexWrap="wrap"
          alignItems="center"
          justifyContent="space-between"
          columnGap={12}
        >
          {saving}
        </XStack>
      </ContentCard>
    );
  }
  return (
    <ContentCard variant="muted" flexDirection="row" paddingVertical={12}>
      <YStack flex={1}>{discount}</YStack>
      <YStack accessible alignItems="flex-end" maxWidth="50%" paddingTop={4}>
        {saving}
      </YStack>
    </ContentCard>
  );
}
