import { codeRequestSchema, codeVerificationSchema, emptySchema } from "@fyraften/domain";
import { allowSignedIn } from "../auth/accessGuards.js";
import { createLazyHandler } from "./createLazyHandler.js";

const loadAccountService = () => import("../auth/accountService.js");
const loadEmailChangeService = () => import("../auth/emailChangeService.js");
const loadSignInService = () => import("../auth/signInService.js");

export const authCallables = {
  requestSignInCode: {
    schema: codeRequestSchema,
    isPublic: true,
    handler: createLazyHandler(loadSignInService, "requestSignInCode")
  },
  verifySignInCode: {
    schema: codeVerificationSchema,
    isPublic: true,
    handler: createLazyHandler(loadSignInService, "verifySignInCode")
  },
  requestEmailChange: {
    schema: codeRequestSchema,
    authorize: allowSignedIn,
    handler: createLazyHandler(loadEmailChangeService, "requestEmailChange")
  },
  confirmEmailChange: {
    schema: codeVerificationSchema,
    authorize: allowSignedIn,
    handler: createLazyHandler(loadEmailChangeService, "confirmEmailChange")
  },
  repairClaims: {
    schema: emptySchema,
    authorize: allowSignedIn,
    handler: createLazyHandler(loadAccountService, "repairClaims")
  }
};
