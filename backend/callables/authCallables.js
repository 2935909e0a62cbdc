import { emptySchema } from "@fyraften/domain";
import { allowSignedIn } from "../auth/accessGuards.js";
import { syncClaims } from "../auth/accountService.js";

export const authCallables = {
  repairClaims: {
    schema: emptySchema,
    authorize: allowSignedIn,
    handler: ({ database, auth, caller }) => syncClaims({ database, auth, userId: caller.userId })
  }
};
