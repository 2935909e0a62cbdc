import { formatDistance, getDistanceMeters } from "@fyraften/domain";
import { XStack, YStack } from "@tamagui/stacks";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Clock from "lucide-react-native/icons/clock";
import { AppText } from "../../../components/base/AppText";
import { Icon } from "../../../components/base/Icon";
import { StatusTag } from "../../../components/base/StatusTag";
import { VenuePhoto } from "../../../components/brand/VenuePhoto";
import { MAX_HEADING_FONT_SCALE } from "../../../theme/designTokens";
import { preventLineBreaks } from "../../../utils/preventLineBreaks";
import { joinDetails } from "../../../utils/textFormats";
import { getVenueStatusTag } from "./getVenueStatusTag";

// Keeps a long name clear of the sheet's close button.
const CLOSE_BUTTON_CLEARANCE = 28;

/** A venue's photo, name, distance from `position` and hours. `isRow` makes it a list row. */
export function VenueSummary({ venue, position, now, isRow = false }) {
  // A row scrolls, but the sheet's header does not.
  const maxFontScale = isRow ? undefined : MAX_HEADING_FONT_SCALE;
  const photoSize = isRow ? 64 : 80;
  const distanceText = position && formatDistance(getDistanceMeters(position, venue));
  const { label, tone } = getVenueStatusTag(venue, now);

  return (
    <XStack alignItems="center" gap={12}>
      <VenuePhoto
        venue={venue}
        isThumbnail
        width={photoSize}
        height={photoSize}
        borderRadius={isRow ? "input" : "panel"}
      />
      <YStack flex={1}>
        <AppText
          role={isRow ? undefined : "heading"}
          variant={isRow ? "subhead" : "heading"}
          numberOfLines={2}
          maxFontSizeMultiplier={maxFontScale}
          style={!isRow && { paddingRight: CLOSE_BUTTON_CLEARANCE }}
        >
          {venue.name}
        </AppText>
        <AppText
          variant="caption"
          color="foregroundMuted"
          numberOfLines={2}
          maxFontSizeMultiplier={maxFontScale}
        >
          {preventLineBreaks(joinDetails(venue.neighbourhood, venue.cuisines[0], distanceText))}
        </AppText>
        <StatusTag
          label={label}
          tone={tone}
          icon={tone === "live" ? undefined : Clock}
          marginTop={6}
        />
      </YStack>
      {isRow && <Icon icon={ChevronRight} color="foregroundMuted" />}
    </XStack>
  );
}
