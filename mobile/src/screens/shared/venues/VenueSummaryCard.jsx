import { VENUE_KIND_LABELS } from "@fyraften/domain";
import { XStack, YStack } from "@tamagui/stacks";
import BookOpen from "lucide-react-native/icons/book-open";
import MapPin from "lucide-react-native/icons/map-pin";
import { AppText } from "../../../components/base/AppText";
import { ContentCard } from "../../../components/base/ContentCard";
import { Icon } from "../../../components/base/Icon";
import { VenuePhoto } from "../../../components/brand/VenuePhoto";
import { VENUE_KIND_ICONS } from "../../../components/brand/venueKindIcons";
import { MAX_DISPLAY_FONT_SCALE } from "../../../theme/designTokens";
import { joinDetails } from "../../../utils/textFormats";

export const SUMMARY_PHOTO_HEIGHT = 132;

/** `venue` is a venue or a partner request. */
export function VenueSummaryCard({ venue, statusTag }) {
  const { name, kind, cuisines, address, neighbourhood, menuUrl } = venue;
  return (
    <ContentCard padding={0} gap={0}>
      <VenuePhoto venue={venue} height={SUMMARY_PHOTO_HEIGHT} />
      <YStack padding={16} gap={6}>
        <XStack flexWrap="wrap" alignItems="center" justifyContent="space-between" gap={8}>
          <AppText variant="heading" maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}>
            {name}
          </AppText>
          {statusTag}
        </XStack>
        <SummaryLine
          icon={VENUE_KIND_ICONS[kind]}
          text={joinDetails(VENUE_KIND_LABELS[kind], cuisines.join(", "))}
        />
        <SummaryLine icon={MapPin} text={`${address}\n${neighbourhood}`} />
        {Boolean(menuUrl) && (
          <SummaryLine
            icon={BookOpen}
            text={menuUrl.replace(/^https:\/\//, "")}
            numberOfLines={1}
          />
        )}
      </YStack>
    </ContentCard>
  );
}

function SummaryLine({ icon, text, numberOfLines }) {
  return (
    <XStack gap={8}>
      <YStack paddingTop={3}>
        <Icon icon={icon} size={16} color="foregroundMuted" />
      </YStack>
      <AppText color="foregroundMuted" flex={1} numberOfLines={numberOfLines} selectable>
        {text}
      </AppText>
    </XStack>
  );
}
