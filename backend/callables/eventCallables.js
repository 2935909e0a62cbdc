import {
  cancelEventSchema,
  eventReferenceSchema,
  rsvpSchema,
  saveEventSchema
} from "@fyraften/domain";
import {
  requireActiveMember,
  requireVenueStaff,
  requireVenueStaffOrReviewer
} from "../auth/accessGuards.js";
import { exportEventCalendar } from "../events/calendarFileService.js";
import { cancelEvent, saveEvent } from "../events/eventService.js";
import { joinWaitingList, setRsvp } from "../events/rsvpService.js";

export const eventCallables = {
  saveEvent: { schema: saveEventSchema, authorize: requireVenueStaff, handler: saveEvent },
  cancelEvent: {
    schema: cancelEventSchema,
    authorize: requireVenueStaffOrReviewer,
    handler: cancelEvent
  },
  rsvp: { schema: rsvpSchema, authorize: requireActiveMember, handler: setRsvp },
  joinWaitingList: {
    schema: eventReferenceSchema,
    authorize: requireActiveMember,
    handler: joinWaitingList
  },
  exportEventCalendar: {
    schema: eventReferenceSchema,
    authorize: requireActiveMember,
    handler: exportEventCalendar
  }
};
