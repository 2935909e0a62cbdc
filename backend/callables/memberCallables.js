import { memberIdSchema, reportIdSchema, suspensionSchema } from "@fyraften/domain";
import { requireReviewer } from "../auth/accessGuards.js";
import { closeMemberReport } from "../members/reportReviewService.js";
import { reinstateMember, suspendMember } from "../members/suspensionService.js";

export const memberCallables = {
  suspendMember: { schema: suspensionSchema, authorize: requireReviewer, handler: suspendMember },
  reinstateMember: { schema: memberIdSchema, authorize: requireReviewer, handler: reinstateMember },
  closeMemberReport: {
    schema: reportIdSchema,
    authorize: requireReviewer,
    handler: closeMemberReport
  }
};
