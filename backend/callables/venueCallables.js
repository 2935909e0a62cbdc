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
import { createLazyHandler } from "./createLazyHandler.js";

const loadClosedDateService = () => import("../venues/closedDateService.js");
const loadPartnerRequestService = () => import("../venues/partnerRequestService.js");
const loadPinResetService = () => import("../venues/pinResetService.js");
const loadStaffService = () => import("../venues/staffService.js");
const loadVenueActivationService = () => import("../venues/venueActivationService.js");
const loadVenueCreationService = () => import("../venues/venueCreationService.js");
const loadVenueDetailsService = () => import("../venues/venueDetailsService.js");

export const venueCallables = {
  submitPartnerRequest: {
    schema: submitPartnerRequestSchema,
    authorize: allowSignedIn,
    handler: createLazyHandler(loadPartnerRequestService, "submitPartnerRequest")
  },
  approvePartnerRequest: {
    schema: approvePartnerRequestSchema,
    authorize: requireReviewer,
    handler: createLazyHandler(loadPartnerRequestService, "approvePartnerRequest")
  },
  declinePartnerRequest: {
    schema: declinePartnerRequestSchema,
    authorize: requireReviewer,
    handler: createLazyHandler(loadPartnerRequestService, "declinePartnerRequest")
  },
  createVenue: {
    schema: createVenueSchema,
    authorize: requireReviewer,
    handler: createLazyHandler(loadVenueCreationService, "createVenue")
  },
  deactivateVenue: {
    schema: deactivateVenueSchema,
    authorize: requireReviewer,
    handler: createLazyHandler(loadVenueActivationService, "deactivateVenue")
  },
  reactivateVenue: {
    schema: venueIdSchema,
    authorize: requireReviewer,
    handler: createLazyHandler(loadVenueActivationService, "reactivateVenue")
  },
  updateVenue: {
    schema: updateVenueSchema,
    authorize: requireVenueStaffOrReviewer,
    handler: createLazyHandler(loadVenueDetailsService, "updateVenue")
  },
  setVenuePhoto: {
    schema: setVenuePhotoSchema,
    authorize: requireVenueStaffOrReviewer,
    handler: createLazyHandler(loadVenueDetailsService, "setVenuePhoto")
  },
  setClosedDates: {
    schema: setClosedDatesSchema,
    authorize: requireVenueStaff,
    handler: createLazyHandler(loadClosedDateService, "setClosedDates")
  },
  resetPin: {
    schema: resetPinSchema,
    authorize: requireVenueStaff,
    handler: createLazyHandler(loadPinResetService, "resetPin")
  },
  inviteStaff: {
    schema: inviteStaffSchema,
    authorize: requireVenueStaffOrReviewer,
    handler: createLazyHandler(loadStaffService, "inviteStaff")
  },
  removeStaff: {
    schema: removeStaffSchema,
    authorize: requireVenueStaffOrReviewer,
    handler: createLazyHandler(loadStaffService, "removeStaff")
  }
};
