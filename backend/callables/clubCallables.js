import { emptySchema, newReviewerSchema, reviewerIdSchema } from "@fyraften/domain";
import { requireReviewer } from "../auth/accessGuards.js";
import { createLazyHandler } from "./createLazyHandler.js";

const loadReviewerService = () => import("../club/reviewerService.js");

export const clubCallables = {
  listReviewers: {
    schema: emptySchema,
    authorize: requireReviewer,
    handler: createLazyHandler(loadReviewerService, "listReviewers")
  },
  addReviewer: {
    schema: newReviewerSchema,
    authorize: requireReviewer,
    handler: createLazyHandler(loadReviewerService, "addReviewer")
  },
  removeReviewer: {
    schema: reviewerIdSchema,
    authorize: requireReviewer,
    handler: createLazyHandler(loadReviewerService, "removeReviewer")
  }
};
