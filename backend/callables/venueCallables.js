import {
  createVenueSchema,
  inviteStaffSchema,
  removeStaffSchema,
  resetPinSchema
} from "@fyraften/domain";
import {
  requireReviewer,
  requireVenueStaff,
  requireVenueStaffOrReviewer
} from "../auth/accessGuards.js";
import { resetPin } from "../venues/pinResetService.js";
import { inviteStaff, removeStaff } from "../venues/staffService.js";
import { createVenue } from "../venues/venueCreationService.js";

export const venueCallables = {
  createVenue: { schema: createVenueSchema, authorize: requireReviewer, handler: createVenue },
  resetPin: { schema: resetPinSchema, authorize: requireVenueStaff, handler: resetPin },
  inviteStaff: {
    schema: inviteStaffSchema,
    authorize: requireVenueStaffOrReviewer,
    handler: inviteStaff
  },
  removeStaff: {
    schema: removeStaffSchema,
    authorize: requireVenueStaffOrReviewer,
    handler: removeStaff
  }
};
