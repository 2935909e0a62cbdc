import { VENUE_KIND_LABELS } from "@fyraften/domain";
import { XStack, YStack } from "@tamagui/stacks";
import BookOpen from "lucide-react-native/icons/book-open";
import MapPin from "lucide-react-native/icons/map-pin";
import { AppText } from "../../../components/base/AppText";
import { ContentCard } from "../../../components/base/ContentCard";
import { VenuePhoto } from "../../../components/brand/VenuePhoto";
import { VENUE_KIND_ICONS } from "../../../components/brand/venueKindIcons";
import { useCoverPhotoHeight } from "../../../components/layout/useCoverPhotoHeight";
import { joinDetails } from "../../../utils/textFormats";
import { IconLine } from "../IconLine";

/** `venue` is a venue or a partner request. */
export function VenueSummaryCard({ venue, statusTag }) {
  const { name, kind, cuisines, address, neighbourhood, menuUrl } = venue;
  const photoHeight = useCoverPhotoHeight();
  return (
    <ContentCard padding={0} gap={0}>
      <VenuePhoto venue={venue} height={photoHeight} />
      <YStack padding={16} gap={6}>
        <XStack flexWrap="wrap" alignItems="center" justifyContent="space-between" gap={8}>
          <AppText variant="heading">{name}</AppText>
          {statusTag}
        </XStack>
        <IconLine icon={VENUE_KIND_ICONS[kind]}>
          {joinDetails(VENUE_KIND_LABELS[kind], cuisines.join(", "))}
        </IconLine>
        <IconLine icon={MapPin} selectable>
          {joinDetails(neighbourhood, joinLastWords(address))}
        </IconLine>
        {Boolean(menuUrl) && (
          <IconLine icon={BookOpen} selectable>
            {menuUrl.replace(/^https:\/\//, "")}
          </IconLine>
        )}
      </YStack>
    </ContentCard>
  );
}

// An address ends in a house number or a district's letter, which should not wrap by itself.
function joinLastWords(text) {
  return text.replace(/ (?=\S+$)/, "\u00a0");
}
