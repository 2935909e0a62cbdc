import { deletionByEmailSchema, emptySchema } from "@fyraften/domain";
import { allowSignedIn, requireReviewer } from "../auth/accessGuards.js";
import { exportPersonalData } from "../privacy/dataExportService.js";
import { requestDeletion, requestDeletionByEmail } from "../privacy/deletionService.js";

export const privacyCallables = {
  exportPersonalData: {
    schema: emptySchema,
    authorize: allowSignedIn,
    handler: exportPersonalData
  },
  requestDeletion: { schema: emptySchema, authorize: allowSignedIn, handler: requestDeletion },
  requestDeletionByEmail: {
    schema: deletionByEmailSchema,
    authorize: requireReviewer,
    handler: requestDeletionByEmail
  }
};
