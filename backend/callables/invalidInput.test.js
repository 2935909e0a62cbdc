import { test } from "node:test";
import { assertRefusal } from "../tests/assertRefusal.js";
import { createTestBackend } from "../tests/createTestBackend.js";
import { createValidInputs } from "../tests/createValidInputs.js";

const OPTIONAL_FIELDS = {
  cancelEvent: ["note"],
  createVenue: ["clientId", "menuUrl"],
  recordRedemption: ["memberUserId", "queueDurationMs"],
  saveEvent: ["capacity", "clientId", "description", "eventId"],
  saveOffer: [
    "avgSpendDkk",
    "clientId",
    "description",
    "endDate",
    "menuUrl",
    "offerId",
    "status",
    "terms"
  ],
  submitPartnerRequest: ["menuUrl", "message"],
  submitProfileChange: ["fullName", "photoUrl"],
  updateVenue: ["menuUrl"],
  uploadImage: ["redactions", "venueId"]
};

const FAULTS = [
  { description: "a wrong type in any field", value: { nested: true }, appliesTo: () => true },
  { description: "oversized text in any field", value: "x".repeat(100_000), appliesTo: () => true },
  { description: 'a "/" in any id', value: "a/b/c", appliesTo: (field) => field.endsWith("Id") },
  {
    description: "the absence of any required field",
    value: undefined,
    appliesTo: (field, name) => !OPTIONAL_FIELDS[name]?.includes(field)
  }
];

test("every callable refuses, with the field named,", async (t) => {
  const backend = createTestBackend(t);
  const { caller, inputs } = await createValidInputs(backend);

  for (const { description, value, appliesTo } of FAULTS) {
    await t.test(description, async () => {
      for (const [name, validInput] of Object.entries(inputs)) {
        const fields = Object.keys(validInput).filter((field) => appliesTo(field, name));
        await Promise.all(
          fields.map((field) =>
            assertRefusal(
              backend.call(name, caller, { ...validInput, [field]: value }),
              "invalid_input",
              { field }
            )
          )
        );
      }
    });
  }
});
