import * as v from "valibot";

export const PIN_LENGTH = 4;

const PIN_MESSAGE = "Enter the 4 digits of the PIN.";
// Counting up, counting down, and the keypad's middle column in both directions.
const DIGIT_SEQUENCES = ["01234567890", "09876543210", "2580", "0852"];
// Matches 0000, 1212 and 1122.
const REPETITION_PATTERN = /^(\d\d)\1$|^(\d)\2(\d)\3$/;

export const pinSchema = v.pipe(
  v.string(PIN_MESSAGE),
  v.transform((text) => text.replace(/\s/g, "")),
  v.regex(/^\d{4}$/, PIN_MESSAGE)
);

export const newPinSchema = v.pipe(
  pinSchema,
  v.check(
    (pin) => !isWeakPin(pin),
    "That PIN is too easy to guess. Avoid repeats and runs, like 0000, 1212 or 1234."
  )
);

function isWeakPin(pin) {
  return REPETITION_PATTERN.test(pin) || DIGIT_SEQUENCES.some((digits) => digits.includes(pin));
}
