import * as v from "valibot";
import { createNoteSchema, idSchema } from "../common/commonSchemas.js";
import { imageUrlSchema } from "../images/imageSchemas.js";
import { fullNameSchema, jobRoleSchema, workplaceSchema } from "../members/memberSchemas.js";

export const profileUpdateSchema = v.object({ jobRole: jobRoleSchema, workplace: workplaceSchema });

/** A field that is left out stays as it is on the card. */
export const profileChangeSchema = v.object({
  fullName: v.nullish(fullNameSchema, null),
  photoUrl: v.nullish(imageUrlSchema, null)
});

export const profileFormSchema = v.object({
  ...profileUpdateSchema.entries,
  fullName: fullNameSchema,
  photo: v.nullable(v.looseObject({}))
});

export const profileApprovalSchema = v.object({ memberUserId: idSchema, changeId: idSchema });

export const profileRejectionNoteSchema = v.object({
  note: createNoteSchema("Tell the member why.")
});

export const profileRejectionSchema = v.object({
  ...profileApprovalSchema.entries,
  ...profileRejectionNoteSchema.entries
});
