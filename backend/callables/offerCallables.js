import { saveOfferSchema, setOfferStatusSchema, takeDownOfferSchema } from "@fyraften/domain";
import { requireReviewer, requireVenueStaff } from "../auth/accessGuards.js";
import { createLazyHandler } from "./createLazyHandler.js";

const loadOfferService = () => import("../offers/offerService.js");

export const offerCallables = {
  saveOffer: {
    schema: saveOfferSchema,
    authorize: requireVenueStaff,
    handler: createLazyHandler(loadOfferService, "saveOffer")
  },
  setOfferStatus: {
    schema: setOfferStatusSchema,
    authorize: requireVenueStaff,
    handler: createLazyHandler(loadOfferService, "setOfferStatus")
  },
  takeDownOffer: {
    schema: takeDownOfferSchema,
    authorize: requireReviewer,
    handler: createLazyHandler(loadOfferService, "takeDownOffer")
  }
};
