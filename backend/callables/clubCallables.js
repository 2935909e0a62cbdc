import { emptySchema, newReviewerSchema, reviewerIdSchema } from "@fyraften/domain";
import { requireReviewer } from "../auth/accessGuards.js";
import { addReviewer, listReviewers, removeReviewer } from "../club/reviewerService.js";

export const clubCallables = {
  listReviewers: { schema: emptySchema, authorize: requireReviewer, handler: listReviewers },
  addReviewer: { schema: newReviewerSchema, authorize: requireReviewer, handler: addReviewer },
  removeReviewer: { schema: reviewerIdSchema, authorize: requireReviewer, handler: removeReviewer }
};
