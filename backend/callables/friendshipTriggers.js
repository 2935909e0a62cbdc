import { shareRedemptionVisit } from "../friendships/visitSharingService.js";

export const friendshipTriggers = {
  shareRedemptionVisit: {
    document: "redemptions/{clientId}",
    handler: shareRedemptionVisit,
    options: { retry: true }
  }
};
