import assert from "node:assert/strict";
import { test } from "node:test";
import * as v from "valibot";
import { saveOfferSchema } from "./offerSchemas.js";

function buildInput(fields) {
  return {
    venueId: "lanterne",
    title: "Late shift cocktails",
    discountType: "percent",
    discountValue: 25,
    schedules: [{ weekday: 5, startTime: "22:00", endTime: "02:00" }],
    status: "published",
    ...fields
  };
}

function listInvalidFields(fields) {
  const { issues = [] } = v.safeParse(saveOfferSchema, buildInput(fields));
  return [...new Set(issues.map(v.getDotPath))];
}

const INVALID_INPUTS = [
  ["a blank title", { title: "  " }, "title"],
  ["a title of 61 characters", { title: "x".repeat(61) }, "title"],
  ["a description of 501 characters", { description: "x".repeat(501) }, "description"],
  ["an unknown kind of discount", { discountType: "voucher" }, "discountType"],
  ["a percentage below 1", { discountValue: 0.5 }, "discountValue"],
  ["a percentage above 100", { discountValue: "101" }, "discountValue"],
  ["an empty amount", { discountType: "fixed", discountValue: "" }, "discountValue"],
  ["a negative amount", { discountType: "fixed", discountValue: "-5" }, "discountValue"],
  ["an amount of 0", { discountType: "item", discountValue: 0 }, "discountValue"],
  ["an infinite amount", { discountType: "item", discountValue: Infinity }, "discountValue"],
  ["an unreadable average spend", { avgSpendDkk: "abc" }, "avgSpendDkk"],
  ["a menu link with another scheme", { menuUrl: "javascript:alert(1)" }, "menuUrl"],
  ["an end date that does not exist", { endDate: "2027-02-30" }, "endDate"],
  ["a published offer with no window", { schedules: [] }, "schedules"]
];

for (const [description, fields, expectedField] of INVALID_INPUTS) {
  test(`${description} is refused on ${expectedField}`, () => {
    assert.deepEqual(listInvalidFields(fields), [expectedField]);
  });
}

test("every fault of a form is reported at once", () => {
  const fields = { title: "", discountValue: "", schedules: [] };

  assert.deepEqual(listInvalidFields(fields).sort(), ["discountValue", "schedules", "title"]);
});

test("a draft needs no window", () => {
  assert.deepEqual(listInvalidFields({ status: "draft", schedules: [] }), []);
});

test("typed amounts become numbers", () => {
  const input = buildInput({ discountValue: "12,5 %", avgSpendDkk: "1.250 kr" });

  const { discountValue, avgSpendDkk } = v.parse(saveOfferSchema, input);

  assert.deepEqual([discountValue, avgSpendDkk], [12.5, 1250]);
});

test("blank optional fields become null", () => {
  const input = buildInput({ avgSpendDkk: " ", menuUrl: "", endDate: "" });

  const { avgSpendDkk, menuUrl, endDate } = v.parse(saveOfferSchema, input);

  assert.deepEqual([avgSpendDkk, menuUrl, endDate], [null, null, null]);
});

test("the server's second parse leaves the form's output unchanged", () => {
  const input = buildInput({ discountValue: "1,25", menuUrl: "barlanterne.example/menu" });
  const output = v.parse(saveOfferSchema, input);

  assert.deepEqual(v.parse(saveOfferSchema, output), output);
});
