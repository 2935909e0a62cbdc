import { formatDistance, getDistanceMeters } from "@fyraften/domain";
import { XStack, YStack } from "@tamagui/stacks";
import { AppText } from "../../../components/base/AppText";
import { useDevicePosition } from "../../../hooks/useDevicePosition";
import { getStreetAddress } from "../../../utils/offerTexts";
import { preventLineBreaks } from "../../../utils/preventLineBreaks";
import { joinDetails } from "../../../utils/textFormats";

const MAX_TITLE_LENGTH = 32;

/** The venue's name with `badge` beside it, or below when the name is long, and where it is. */
export function VenueHeading({ venue, badge }) {
  const { position } = useDevicePosition();
  const distanceText =
    position && preventLineBreaks(formatDistance(getDistanceMeters(position, venue)));

  return (
    <YStack gap={6}>
      <XStack
        flexWrap="wrap"
        alignItems="center"
        justifyContent="space-between"
        columnGap={12}
        rowGap={6}
      >
        <AppText
          role="heading"
          variant={venue.name.length > MAX_TITLE_LENGTH ? "heading" : "title"}
          style={{ maxWidth: "100%" }}
        >
          {venue.name}
        </AppText>
        <YStack>{badge}</YStack>
      </XStack>
      <AppText color="foregroundMuted">
        {joinDetails(
          getStreetAddress(venue.address),
          venue.neighbourhood,
          venue.cuisines.join(", "),
          distanceText
        )}
      </AppText>
    </YStack>
  );
}
