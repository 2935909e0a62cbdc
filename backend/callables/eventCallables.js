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
import { createLazyHandler } from "./createLazyHandler.js";

const loadCalendarFileService = () => import("../events/calendarFileService.js");
const loadEventService = () => import("../events/eventService.js");
const loadRsvpService = () => import("../events/rsvpService.js");

export const eventCallables = {
  saveEvent: {
    schema: saveEventSchema,
    authorize: requireVenueStaff,
    handler: createLazyHandler(loadEventService, "saveEvent")
  },
  cancelEvent: {
    schema: cancelEventSchema,
    authorize: requireVenueStaffOrReviewer,
    handler: createLazyHandler(loadEventService, "cancelEvent")
  },
  rsvp: {
    schema: rsvpSchema,
    authorize: requireActiveMember,
    handler: createLazyHandler(loadRsvpService, "setRsvp")
  },
  joinWaitingList: {
    schema: eventReferenceSchema,
    authorize: requireActiveMember,
    handler: createLazyHandler(loadRsvpService, "joinWaitingList")
  },
  exportEventCalendar: {
    schema: eventReferenceSchema,
    authorize: requireActiveMember,
    handler: createLazyHandler(loadCalendarFileService, "exportEventCalendar")
  }
};
