import { addEmailLineBreaks } from "../../src/utils/addEmailLineBreaks";

const markBreaks = (text) => addEmailLineBreaks(text).replaceAll("\u200B", "|");

test("a long address can wrap before its @ and the dots of its name, and not in its domain", () => {
  expect(markBreaks("Write to anna.lund.holm@restaurant.example.dk.")).toBe(
    "Write to anna|.lund|.holm|@restaurant.example.dk."
  );
});

test.each(["anna@example.com", "See https://restaurant.example.dk/menu or ask @anna"])(
  "%s is left as it is",
  (text) => {
    expect(addEmailLineBreaks(text)).toBe(text);
  }
);
