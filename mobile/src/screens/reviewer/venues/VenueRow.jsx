import { ListRow } from "../../../components/base/ListRow";
import { VenuePhoto } from "../../../components/brand/VenuePhoto";
import { joinDetails } from "../../../utils/textFormats";
import { VenueStatusTag } from "../../shared/venues/VenueStatusTag";

/** A list row for a venue or a partner request. */
export function VenueRow({
  venue,
  subtitle = joinDetails(venue.neighbourhood, venue.address),
  onPress
}) {
  return (
    <ListRow
      leading={<VenuePhoto venue={venue} isThumbnail width={52} height={52} borderRadius="input" />}
      title={venue.name}
      subtitle={subtitle}
      trailing={venue.active === false ? <VenueStatusTag venue={venue} /> : undefined}
      onPress={onPress}
    />
  );
}
