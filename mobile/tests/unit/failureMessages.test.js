import { REASONS } from "@fyraften/domain";
import { FAILURE_MESSAGES, getFailureMessage } from "../../src/utils/getFailureMessage";

test("every reason code has a sentence", () => {
  expect(Object.keys(REASONS).filter((reason) => !FAILURE_MESSAGES[reason])).toEqual([]);
});

test("no sentence shows a missing detail", () => {
  const sentences = Object.keys(REASONS).map((reason) => getFailureMessage({ reason }));

  expect(sentences.filter((sentence) => /undefined|NaN/.test(sentence))).toEqual([]);
});

test("an unknown error does not show its technical message", () => {
  expect(getFailureMessage(new TypeError("x is not a function"))).toBe(
    "Something went wrong. Try again in a moment."
  );
});
