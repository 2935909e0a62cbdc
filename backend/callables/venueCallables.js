import {
  approvePartnerRequestSchema,
  createVenueSchema,
  deactivateVenueSchema,
  declinePartnerRequestSchema,
  inviteStaffSchema,
  removeStaffSchema,
  resetPinSchema,
  setClosedDatesSchema,
  setVenuePhotoSchema,
  submitPartnerRequestSchema,
  updateVenueSchema,
  venueIdSchema
} from "@fyraften/domain";
import {
  allowSignedIn,
  requireReviewer,
  requireVenueStaff,
  requireVenueStaffOrReviewer
} from "../auth/accessGuards.js";
import { setClosedDates } from "../venues/closedDateService.js";
import {
  approvePartnerRequest,
  declinePartnerRequest,
  submitPartnerRequest
} from "../venues/partnerRequestService.js";
import { resetPin } from "../venues/pinResetService.js";
import { inviteStaff, removeStaff } from "../venues/staffService.js";
import { deactivateVenue, reactivateVenue } from "../venues/venueActivationService.js";
import { createVenue } from "../venues/venueCreationService.js";
import { setVenuePhoto, updateVenue } from "../venues/venueDetailsService.js";

export const venueCallables = {
  submitPartnerRequest: {
    schema: submitPartnerRequestSchema,
    authorize: allowSignedIn,
    handler: submitPartnerRequest
  },
  approvePartnerRequest: {
    schema: approvePartnerRequestSchema,
    authorize: requireReviewer,
    handler: approvePartnerRequest
  },
  declinePartnerRequest: {
    schema: declinePartnerRequestSchema,
    authorize: requireReviewer,
    handler: declinePartnerRequest
  },
  createVenue: { schema: createVenueSchema, authorize: requireReviewer, handler: createVenue },
  deactivateVenue: {
    schema: deactivateVenueSchema,
    authorize: requireReviewer,
    handler: deactivateVenue
  },
  reactivateVenue: { schema: venueIdSchema, authorize: requireReviewer, handler: reactivateVenue },
  updateVenue: {
    schema: updateVenueSchema,
    authorize: requireVenueStaffOrReviewer,
    handler: updateVenue
  },
  setVenuePhoto: {
    schema: setVenuePhotoSchema,
    authorize: requireVenueStaffOrReviewer,
    handler: setVenuePhoto
  },
  setClosedDates: {
    schema: setClosedDatesSchema,
    authorize: requireVenueStaff,
    handler: setClosedDates
  },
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
