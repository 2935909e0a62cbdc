import * as v from "valibot";
import { emailSchema, idSchema } from "../common/commonSchemas.js";
import { MINUTE_MS } from "../time/durations.js";

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MS = 10 * MINUTE_MS;
export const CODE_RESEND_INTERVAL_MS = MINUTE_MS;

const CODE_MESSAGE = "Enter the 6 digits from the e-mail.";

export const codeSchema = v.pipe(
  v.string(CODE_MESSAGE),
  v.transform((text) => text.replace(/[\s-]/g, "")),
  v.regex(/^\d{6}$/, CODE_MESSAGE)
);

export const codeRequestSchema = v.object({ email: emailSchema });

export const codeVerificationSchema = v.object({ challengeId: idSchema, code: codeSchema });

/** Returns the digits, at most 6, of typed or pasted `text`, which can be a whole message. */
export function extractCode(text) {
  const separateCode = /\b\d{3}[\s-]?\d{3}\b/.exec(text)?.[0];
  return (separateCode ?? text).replace(/\D/g, "").slice(0, CODE_LENGTH);
}
