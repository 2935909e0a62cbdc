import {
  emptySchema,
  profileApprovalSchema,
  profileChangeSchema,
  profileRejectionSchema,
  profileUpdateSchema
} from "@fyraften/domain";
import { requireActiveMember, requireReviewer } from "../auth/accessGuards.js";
import { approveProfileChange, rejectProfileChange } from "../profiles/profileReviewService.js";
import {
  submitProfileChange,
  updateProfile,
  withdrawProfileChange
} from "../profiles/profileService.js";

export const profileCallables = {
  updateProfile: {
    schema: profileUpdateSchema,
    authorize: requireActiveMember,
    handler: updateProfile
  },
  submitProfileChange: {
    schema: profileChangeSchema,
    authorize: requireActiveMember,
    handler: submitProfileChange
  },
  withdrawProfileChange: {
    schema: emptySchema,
    authorize: requireActiveMember,
    handler: withdrawProfileChange
  },
  approveProfileChange: {
    schema: profileApprovalSchema,
    authorize: requireReviewer,
    handler: approveProfileChange
  },
  rejectProfileChange: {
    schema: profileRejectionSchema,
    authorize: requireReviewer,
    handler: rejectProfileChange
  }
};
