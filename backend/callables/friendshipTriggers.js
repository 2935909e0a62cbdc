import { createLazyHandler } from "./createLazyHandler.js";

const loadVisitSharingService = () => import("../friendships/visitSharingService.js");

export const friendshipTriggers = {
  shareRedemptionVisit: {
    document: "redemptions/{clientId}",
    handler: createLazyHandler(loadVisitSharingService, "shareRedemptionVisit"),
    options: { retry: true }
  }
};
