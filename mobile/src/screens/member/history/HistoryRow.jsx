import {
  formatCopenhagenTime,
  formatDkk,
  getCopenhagenDate,
  getRedemptionReference
} from "@fyraften/domain";
import { XStack, YStack } from "@tamagui/stacks";
import CloudOff from "lucide-react-native/icons/cloud-off";
import { memo } from "react";
import { AppText } from "../../../components/base/AppText";
import { StatusTag } from "../../../components/base/StatusTag";
import { useIsTextLarge } from "../../../components/base/useIsTextLarge";
import { VenuePhoto } from "../../../components/brand/VenuePhoto";
import { useCatalogVenue } from "../../../state/catalog/useCatalog";
import { formatRelativeDate, joinDetails } from "../../../utils/textFormats";
import { getRefusalExplanation } from "../redeem/getRefusalExplanation";

const THUMBNAIL_SIZE = 56;

/** `row` is a redemption or a queue entry, with its `status`. */
export const HistoryRow = memo(function HistoryRow({ row, now }) {
  const isTextLarge = useIsTextLarge();
  const venue = useCatalogVenue(row.venueId) ?? { id: row.venueId, kind: "restaurant" };
  const redeemedAt = new Date(row.redeemedAt);
  const day = formatRelativeDate(getCopenhagenDate(redeemedAt), now);

  return (
    <XStack accessible gap={12} paddingVertical={10}>
      <VenuePhoto
        venue={venue}
        isThumbnail
        width={THUMBNAIL_SIZE}
        height={THUMBNAIL_SIZE}
        borderRadius="input"
      />
      <YStack flex={1}>
        <XStack
          flexWrap={isTextLarge ? "wrap" : "nowrap"}
          justifyContent="space-between"
          columnGap={8}
        >
          <AppText variant="bodyStrong">{row.venueName}</AppText>
          {row.status === "recorded" && (
            <AppText variant="bodyStrong" style={{ flexShrink: 0 }}>
              {formatDkk(row.estSavingDkk || null)}
            </AppText>
          )}
        </XStack>
        <AppText variant="caption">{joinDetails(row.discountText, row.offerTitle)}</AppText>
        <XStack flexWrap="wrap" justifyContent="space-between" columnGap={8}>
          <AppText
            variant="caption"
            color="foregroundMuted"
          >{`${day}, ${formatCopenhagenTime(redeemedAt)}`}</AppText>
          <AppText variant="caption" color="foregroundMuted" isTabular>
            {getRedemptionReference(row.clientId)}
          </AppText>
        </XStack>
        {row.status === "queued" && (
          <StatusTag tone="highlight" icon={CloudOff} label="Waiting for signal" marginTop={6} />
        )}
        {row.status === "refused" && (
          <YStack gap={4} marginTop={6}>
            <StatusTag tone="danger" label="Not recorded" />
            <AppText variant="caption">{getRefusalExplanation(row.reason)}</AppText>
          </YStack>
        )}
      </YStack>
    </XStack>
  );
});
