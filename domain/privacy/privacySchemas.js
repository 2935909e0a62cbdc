import * as v from "valibot";
import { emailSchema } from "../common/commonSchemas.js";

export const deletionByEmailSchema = v.object({ email: emailSchema });
