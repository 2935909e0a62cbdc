import { emptySchema, recordRedemptionSchema, verifyPinSchema } from "@fyraften/domain";
import { requireVenueStaff } from "../auth/accessGuards.js";
import { verifyPin } from "../redemptions/pinService.js";
import { recordRedemption, requireRedeemingMember } from "../redemptions/redemptionService.js";

export const redemptionCallables = {
  recordRedemption: {
    schema: recordRedemptionSchema,
    authorize: requireRedeemingMember,
    handler: recordRedemption
  },
  verifyPin: { schema: verifyPinSchema, authorize: requireVenueStaff, handler: verifyPin },
  // The phone compares its clock with this. It is public so that it costs no document read.
  getServerTime: {
    schema: emptySchema,
    isPublic: true,
    handler: ({ now }) => ({ serverTime: now.toISOString() })
  }
};
