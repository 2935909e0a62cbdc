import assert from "node:assert/strict";
import { test } from "node:test";
import * as v from "valibot";
import { eventFormSchema, saveEventSchema } from "./eventSchemas.js";

const FORM_VALUES = {
  title: "Staff party",
  kind: "party",
  description: "",
  startsAt: { date: "2027-01-31", time: "23:00" },
  endsAt: { date: "2027-02-01", time: "04:00" },
  capacity: " 40 "
};
const INPUT = { ...v.parse(eventFormSchema, FORM_VALUES), venueId: "lanterne" };

function listInvalidFields(schema, values) {
  return [...new Set((v.safeParse(schema, values).issues ?? []).map(v.getDotPath))];
}

test("the editor's Copenhagen times become instants that saveEvent accepts", () => {
  const { startsAt, endsAt, capacity } = v.parse(saveEventSchema, INPUT);

  assert.deepEqual(
    [startsAt, endsAt, capacity],
    ["2027-01-31T22:00:00.000Z", "2027-02-01T03:00:00.000Z", 40]
  );
});

test("an empty capacity means no limit", () => {
  assert.equal(v.parse(eventFormSchema, { ...FORM_VALUES, capacity: "" }).capacity, null);
});

test("the editor reports an end before the start together with other faults", () => {
  const values = { ...FORM_VALUES, title: " ", endsAt: { date: "2027-01-31", time: "04:00" } };

  assert.deepEqual(listInvalidFields(eventFormSchema, values), ["title", "endsAt"]);
});

test("a missing time is reported on its own field only", () => {
  const values = { ...FORM_VALUES, startsAt: { date: "2027-01-31", time: "" } };

  assert.deepEqual(listInvalidFields(eventFormSchema, values), ["startsAt"]);
});

for (const capacity of ["0", "-5", "2,5", "1e3", "many", "5001"]) {
  test(`the editor refuses the capacity ${capacity}`, () => {
    assert.deepEqual(listInvalidFields(eventFormSchema, { ...FORM_VALUES, capacity }), [
      "capacity"
    ]);
  });
}

for (const [field, value] of [
  ["capacity", 0],
  ["capacity", 1.5],
  ["startsAt", "2027-01-31T22:00"],
  ["startsAt", "2027-02-30T22:00Z"],
  ["startsAt", "2027-01-31T25:00Z"],
  ["endsAt", INPUT.startsAt],
  ["endsAt", "2027-02-08T03:00Z"]
]) {
  test(`saveEvent refuses ${field} ${value}`, () => {
    assert.deepEqual(listInvalidFields(saveEventSchema, { ...INPUT, [field]: value }), [field]);
  });
}
