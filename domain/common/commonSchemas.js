import * as v from "valibot";
import { isCalendarDate } from "../time/copenhagenTime.js";

const MAX_EMAIL_LENGTH = 254;
const MAX_NOTE_LENGTH = 500;
// Firestore reserves ids of the form __name__, and a "/" would address another path.
const DOCUMENT_ID_PATTERN = /^(?!__.*__$)[\w-]{1,128}$/;
const EMAIL_MESSAGE = "Enter an e-mail address, like anna@example.com.";

export const emptySchema = v.object({});

export const idSchema = v.pipe(v.string(), v.regex(DOCUMENT_ID_PATTERN, "That id is not valid."));

export const emailSchema = v.pipe(
  v.string(EMAIL_MESSAGE),
  v.trim(),
  v.toLowerCase(),
  v.maxLength(MAX_EMAIL_LENGTH, EMAIL_MESSAGE),
  v.rfcEmail(EMAIL_MESSAGE),
  v.regex(/@.+\.[^.]{2,}$/, EMAIL_MESSAGE)
);

export const dateSchema = v.pipe(
  v.string("Choose a date."),
  v.check(isCalendarDate, "Choose a date.")
);

/** Trimmed text that keeps its line breaks. `requiredMessage` is shown below `minLength`. */
export function createTextSchema({ minLength = 0, maxLength, requiredMessage }) {
  return v.pipe(
    v.string(requiredMessage),
    v.trim(),
    v.minLength(minLength, requiredMessage),
    v.maxLength(maxLength, `Use at most ${maxLength} characters.`)
  );
}

/** Like createTextSchema, with each run of white space or control characters made one space. */
export function createSingleLineSchema(options) {
  return v.pipe(
    v.string(options.requiredMessage),
    // eslint-disable-next-line no-control-regex
    v.transform((text) => text.replace(/[\s\u0000-\u001f\u007f]+/g, " ")),
    createTextSchema(options)
  );
}

/** A required note from one person to another. */
export function createNoteSchema(requiredMessage) {
  return createTextSchema({ minLength: 1, maxLength: MAX_NOTE_LENGTH, requiredMessage });
}
