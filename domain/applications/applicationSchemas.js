import * as v from "valibot";
import { createTextSchema, idSchema } from "../common/commonSchemas.js";
import { fullNameSchema, jobRoleSchema, workplaceSchema } from "../members/memberSchemas.js";

const MAX_IMAGE_URL_LENGTH = 200;
const PHOTO_MESSAGE = "Add a photo of yourself.";
const PROOF_MESSAGE = "Add a payslip or a letter from your employer.";

const applicantEntries = {
  fullName: fullNameSchema,
  jobRole: jobRoleSchema,
  workplace: workplaceSchema
};

export const applicationSchema = v.object({
  ...applicantEntries,
  photoUrl: createImageUrlSchema(PHOTO_MESSAGE),
  proofUrl: createImageUrlSchema(PROOF_MESSAGE)
});

/** The application on the phone, where each image is a photo object until it is uploaded. */
export const applicationFormSchema = v.object({
  ...applicantEntries,
  photo: v.looseObject({}, PHOTO_MESSAGE),
  proof: v.looseObject({}, PROOF_MESSAGE)
});

export const applicationIdSchema = v.object({ applicationId: idSchema });

export const rejectionNoteSchema = v.object({
  note: createTextSchema({
    minLength: 1,
    maxLength: 500,
    requiredMessage: "Tell the applicant what to fix."
  })
});

export const rejectionSchema = v.object({
  ...applicationIdSchema.entries,
  ...rejectionNoteSchema.entries
});

function createImageUrlSchema(message) {
  return v.pipe(v.string(message), v.nonEmpty(message), v.maxLength(MAX_IMAGE_URL_LENGTH, message));
}
