import assert from "node:assert/strict";
import { test } from "node:test";
import {
  CONTACT_EMAIL,
  LOOPBACK_HOST,
  PORTS,
  PROJECT_ID,
  REGION
} from "@fyraften/dev/devSettings.js";
import { renderLegalDocument } from "./renderLegalDocument.js";

test("the public page holds the privacy notice, the terms and how to ask for deletion", async () => {
  const response = await fetch(
    `http://${LOOPBACK_HOST}:${PORTS.functions}/${PROJECT_ID}/${REGION}/getLegalTexts`
  );

  assert.match(
    await response.text(),
    new RegExp(`id="privacy".*id="terms".*id="deletion".*${CONTACT_EMAIL}`, "s")
  );
});

test("the contact address stays text in the page", () => {
  assert.doesNotMatch(renderLegalDocument("<script>@example.com"), /<script>/);
});
