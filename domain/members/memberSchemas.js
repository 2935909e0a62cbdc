import * as v from "valibot";
import { createNoteSchema, createSingleLineSchema, idSchema } from "../common/commonSchemas.js";
import { JOB_ROLES } from "./jobRoles.js";

export const fullNameSchema = createSingleLineSchema({
  minLength: 2,
  maxLength: 80,
  requiredMessage: "Enter your full name."
});

export const jobRoleSchema = v.picklist(JOB_ROLES, "Choose your role.");

export const workplaceSchema = createSingleLineSchema({
  minLength: 1,
  maxLength: 100,
  requiredMessage: "Enter where you work."
});

export const memberIdSchema = v.object({ memberUserId: idSchema });

export const suspensionNoteSchema = v.object({
  note: createNoteSchema("Tell the member why.")
});

export const suspensionSchema = v.object({
  ...memberIdSchema.entries,
  ...suspensionNoteSchema.entries
});

export const reportIdSchema = v.object({ reportId: idSchema });
