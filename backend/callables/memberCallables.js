import { memberIdSchema, reportIdSchema, suspensionSchema } from "@fyraften/domain";
import { requireReviewer } from "../auth/accessGuards.js";
import { createLazyHandler } from "./createLazyHandler.js";

const loadReportReviewService = () => import("../members/reportReviewService.js");
const loadSuspensionService = () => import("../members/suspensionService.js");

export const memberCallables = {
  suspendMember: {
    schema: suspensionSchema,
    authorize: requireReviewer,
    handler: createLazyHandler(loadSuspensionService, "suspendMember")
  },
  reinstateMember: {
    schema: memberIdSchema,
    authorize: requireReviewer,
    handler: createLazyHandler(loadSuspensionService, "reinstateMember")
  },
  closeMemberReport: {
    schema: reportIdSchema,
    authorize: requireReviewer,
    handler: createLazyHandler(loadReportReviewService, "closeMemberReport")
  }
};
