import { deletionByEmailSchema, emptySchema } from "@fyraften/domain";
import { allowSignedIn, requireReviewer } from "../auth/accessGuards.js";
import { createLazyHandler } from "./createLazyHandler.js";

const loadDataExportService = () => import("../privacy/dataExportService.js");
const loadDeletionService = () => import("../privacy/deletionService.js");

export const privacyCallables = {
  exportPersonalData: {
    schema: emptySchema,
    authorize: allowSignedIn,
    handler: createLazyHandler(loadDataExportService, "exportPersonalData")
  },
  requestDeletion: {
    schema: emptySchema,
    authorize: allowSignedIn,
    handler: createLazyHandler(loadDeletionService, "requestDeletion")
  },
  requestDeletionByEmail: {
    schema: deletionByEmailSchema,
    authorize: requireReviewer,
    handler: createLazyHandler(loadDeletionService, "requestDeletionByEmail")
  }
};
