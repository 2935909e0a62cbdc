import { applicationIdSchema, applicationSchema, rejectionSchema } from "@fyraften/domain";
import { allowSignedIn, requireReviewer } from "../auth/accessGuards.js";
import { createLazyHandler } from "./createLazyHandler.js";

const loadDecisionService = () => import("../applications/decisionService.js");
const loadSubmissionService = () => import("../applications/submissionService.js");

export const applicationCallables = {
  submitApplication: {
    schema: applicationSchema,
    authorize: allowSignedIn,
    handler: createLazyHandler(loadSubmissionService, "submitApplication")
  },
  approveApplication: {
    schema: applicationIdSchema,
    authorize: requireReviewer,
    handler: createLazyHandler(loadDecisionService, "approveApplication")
  },
  rejectApplication: {
    schema: rejectionSchema,
    authorize: requireReviewer,
    handler: createLazyHandler(loadDecisionService, "rejectApplication")
  }
};
