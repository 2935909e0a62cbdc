import {
  emptySchema,
  profileApprovalSchema,
  profileChangeSchema,
  profileRejectionSchema,
  profileUpdateSchema
} from "@fyraften/domain";
import { requireActiveMember, requireReviewer } from "../auth/accessGuards.js";
import { createLazyHandler } from "./createLazyHandler.js";

const loadProfileReviewService = () => import("../profiles/profileReviewService.js");
const loadProfileService = () => import("../profiles/profileService.js");

export const profileCallables = {
  updateProfile: {
    schema: profileUpdateSchema,
    authorize: requireActiveMember,
    handler: createLazyHandler(loadProfileService, "updateProfile")
  },
  submitProfileChange: {
    schema: profileChangeSchema,
    authorize: requireActiveMember,
    handler: createLazyHandler(loadProfileService, "submitProfileChange")
  },
  withdrawProfileChange: {
    schema: emptySchema,
    authorize: requireActiveMember,
    handler: createLazyHandler(loadProfileService, "withdrawProfileChange")
  },
  approveProfileChange: {
    schema: profileApprovalSchema,
    authorize: requireReviewer,
    handler: createLazyHandler(loadProfileReviewService, "approveProfileChange")
  },
  rejectProfileChange: {
    schema: profileRejectionSchema,
    authorize: requireReviewer,
    handler: createLazyHandler(loadProfileReviewService, "rejectProfileChange")
  }
};
