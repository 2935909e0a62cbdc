import { EVENT_KIND_LABELS } from "@fyraften/domain";
import { StatusTag } from "../base/StatusTag";
import { VenuePhoto } from "../brand/VenuePhoto";
import { EVENT_KIND_ICONS } from "./eventKindIcons";

/** The host's photo, tagged with the kind of event. Other props size and round it. */
export function EventPhoto({ event, venue, ...stackProps }) {
  return (
    <VenuePhoto venue={venue ?? { id: event.venueId, kind: "bar" }} padding={12} {...stackProps}>
      <StatusTag
        tone="plain"
        icon={EVENT_KIND_ICONS[event.kind]}
        label={EVENT_KIND_LABELS[event.kind]}
        position="relative"
      />
    </VenuePhoto>
  );
}
