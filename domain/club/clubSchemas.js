import * as v from "valibot";
import { emailSchema, idSchema } from "../common/commonSchemas.js";

export const newReviewerSchema = v.object({ email: emailSchema });

export const reviewerIdSchema = v.object({ reviewerUserId: idSchema });
