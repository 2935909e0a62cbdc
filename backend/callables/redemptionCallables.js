import { emptySchema, recordRedemptionSchema, verifyPinSchema } from "@fyraften/domain";
import { requireRedeemingMember, requireVenueStaff } from "../auth/accessGuards.js";
import { createLazyHandler } from "./createLazyHandler.js";

const loadPinService = () => import("../redemptions/pinService.js");
const loadRedemptionService = () => import("../redemptions/redemptionService.js");

export const redemptionCallables = {
  recordRedemption: {
    schema: recordRedemptionSchema,
    authorize: requireRedeemingMember,
    handler: createLazyHandler(loadRedemptionService, "recordRedemption")
  },
  verifyPin: {
    schema: verifyPinSchema,
    authorize: requireVenueStaff,
    handler: createLazyHandler(loadPinService, "verifyPin")
  },
  // The phone compares its clock with this. It is public so that it costs no document read.
  getServerTime: {
    schema: emptySchema,
    isPublic: true,
    handler: ({ now }) => ({ serverTime: now.toISOString() })
  }
};
