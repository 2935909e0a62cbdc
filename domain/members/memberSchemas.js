import * as v from "valibot";
import { createSingleLineSchema } from "../common/commonSchemas.js";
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
