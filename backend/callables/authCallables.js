import { codeRequestSchema, codeVerificationSchema, emptySchema } from "@fyraften/domain";
import { allowSignedIn } from "../auth/accessGuards.js";
import { syncClaims } from "../auth/accountService.js";
import { confirmEmailChange, requestEmailChange } from "../auth/emailChangeService.js";
import { requestSignInCode, verifySignInCode } from "../auth/signInService.js";

export const authCallables = {
  requestSignInCode: { schema: codeRequestSchema, isPublic: true, handler: requestSignInCode },
  verifySignInCode: { schema: codeVerificationSchema, isPublic: true, handler: verifySignInCode },
  requestEmailChange: {
    schema: codeRequestSchema,
    authorize: allowSignedIn,
    handler: requestEmailChange
  },
  confirmEmailChange: {
    schema: codeVerificationSchema,
    authorize: allowSignedIn,
    handler: confirmEmailChange
  },
  repairClaims: {
    schema: emptySchema,
    authorize: allowSignedIn,
    handler: ({ database, auth, caller }) => syncClaims({ database, auth, userId: caller.userId })
  }
};
