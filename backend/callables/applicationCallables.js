import { applicationIdSchema, applicationSchema, rejectionSchema } from "@fyraften/domain";
import { approveApplication, rejectApplication } from "../applications/decisionService.js";
import { submitApplication } from "../applications/submissionService.js";
import { allowSignedIn, requireReviewer } from "../auth/accessGuards.js";

export const applicationCallables = {
  submitApplication: {
    schema: applicationSchema,
    authorize: allowSignedIn,
    handler: submitApplication
  },
  approveApplication: {
    schema: applicationIdSchema,
    authorize: requireReviewer,
    handler: approveApplication
  },
  rejectApplication: {
    schema: rejectionSchema,
    authorize: requireReviewer,
    handler: rejectApplication
  }
};
