import { EventDetailScreen } from "../../screens/member/events/EventDetailScreen";
import { EventEditorScreen } from "../../screens/venue/events/EventEditorScreen";
import { VenueEventDetailScreen } from "../../screens/venue/events/VenueEventDetailScreen";

export const MEMBER_EVENT_STACK = { EventDetail: { component: EventDetailScreen } };

export const VENUE_EVENT_STACK = {
  VenueEventDetail: { component: VenueEventDetailScreen },
  EventEditor: { component: EventEditorScreen }
};
