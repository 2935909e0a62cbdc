import { drawPayslip } from "@fyraften/dev/demoData/drawPayslip.js";
import { drawPortrait } from "@fyraften/dev/demoData/drawPortrait.js";
import { pickGalleryPhoto } from "./pickGalleryPhoto.js";

const WORKPLACE = "Salt & Siv";

/** Where drawPayslip prints the CPR number, in fractions of the page. */
export const CPR_NUMBER_AREA = { from: { x: 0.33, y: 0.268 }, to: { x: 0.64, y: 0.312 } };

/** Fills in every field, and leaves the box editor open on an uncovered payslip. */
export async function fillApplication(phone, fullName) {
  await pickGalleryPhoto(phone, await drawPortrait(fullName));
  await phone.page.getByLabel("Chosen photo").waitFor();
  await phone.fill("Full name", fullName);
  await phone.press("Chef", "radio");
  await phone.fill("Current workplace", WORKPLACE);
  const payslip = await drawPayslip({
    fullName,
    workplace: WORKPLACE,
    period: "december 2026",
    isCovered: false
  });
  await pickGalleryPhoto(phone, payslip, "proof");
}

/** Drags across the proof in the box editor. `from` and `to` are fractions of the page. */
export async function dragOverProof({ page }, { from, to }) {
  const canvas = page.getByTestId("redaction-canvas");
  await canvas.hover();
  const { x, y, width, height } = await canvas.boundingBox();
  await page.mouse.move(x + from.x * width, y + from.y * height);
  await page.mouse.down();
  await page.mouse.move(x + to.x * width, y + to.y * height, { steps: 8 });
  await page.mouse.up();
}

export async function submitApplication(phone, fullName) {
  await fillApplication(phone, fullName);
  await dragOverProof(phone, CPR_NUMBER_AREA);
  await phone.press("Done");
  await phone.getText("1 area covered").waitFor();
  await phone.press("Submit application");
}

/** Finds `fullName` in the reviewer's queue and opens the oldest match. */
export async function openApplication(phone, fullName) {
  await phone.fill("Name or workplace", fullName);
  await phone.page
    .getByRole("button", { name: `${fullName}, ` })
    .first()
    .click();
  await phone.getButton("Approve").waitFor();
}
