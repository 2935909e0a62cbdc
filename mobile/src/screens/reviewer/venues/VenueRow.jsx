import { ListRow } from "../../../components/base/ListRow";
import { VenuePhoto } from "../../../components/brand/VenuePhoto";
import { getStreetAddress } from "../../../utils/offerTexts";
import { joinDetails } from "../../../utils/textFormats";
import { VenueStatusTag } from "../../shared/venues/VenueStatusTag";

/** A list row for a venue or a partner request. Other props go to ListRow. */
export function VenueRow({ venue, ...rowProps }) {
  const isDeactivated = venue.active === false;

  return (
    <ListRow
      leading={<VenuePhoto venue={venue} isThumbnail width={52} height={52} borderRadius="input" />}
      title={venue.name}
      subtitle={joinDetails(venue.neighbourhood, !isDeactivated && getStreetAddress(venue.address))}
      statusTag={isDeactivated && <VenueStatusTag venue={venue} />}
      {...rowProps}
    />
  );
}
