import * as v from "valibot";
import { createNoteSchema, idSchema } from "../common/commonSchemas.js";
import { imageUrlSchema } from "../images/imageSchemas.js";
import { fullNameSchema, jobRoleSchema, workplaceSchema } from "../members/memberSchemas.js";

const applicantEntries = {
  fullName: fullNameSchema,
  jobRole: jobRoleSchema,
  workplace: workplaceSchema
};

export const applicationSchema = v.object({
  ...applicantEntries,
  photoUrl: imageUrlSchema,
  proofUrl: imageUrlSchema
});

/** The application on the phone, where each image is a photo object until it is uploaded. */
export const applicationFormSchema = v.object({
  ...applicantEntries,
  photo: v.looseObject({}, "Add a photo of yourself."),
  proof: v.looseObject({}, "Add a payslip or a letter from your employer.")
});

export const applicationIdSchema = v.object({ applicationId: idSchema });

export const rejectionNoteSchema = v.object({
  note: createNoteSchema("Tell the applicant what to fix.")
});

export const rejectionSchema = v.object({
  ...applicationIdSchema.entries,
  ...rejectionNoteSchema.entries
});
