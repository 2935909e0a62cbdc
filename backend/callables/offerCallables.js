import { saveOfferSchema, setOfferStatusSchema, takeDownOfferSchema } from "@fyraften/domain";
import { requireReviewer, requireVenueStaff } from "../auth/accessGuards.js";
import { saveOffer, setOfferStatus, takeDownOffer } from "../offers/offerService.js";

export const offerCallables = {
  saveOffer: { schema: saveOfferSchema, authorize: requireVenueStaff, handler: saveOffer },
  setOfferStatus: {
    schema: setOfferStatusSchema,
    authorize: requireVenueStaff,
    handler: setOfferStatus
  },
  takeDownOffer: { schema: takeDownOfferSchema, authorize: requireReviewer, handler: takeDownOffer }
};
