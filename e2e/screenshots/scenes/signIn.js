import { randomUUID } from "node:crypto";
import { createMember } from "@fyraften/dev/fixtures/accountFixtures.js";
import {
  expireCodes,
  getWrongCode,
  readInboxCode,
  readLatestMail
} from "@fyraften/dev/fixtures/signInFixtures.js";

export async function captureWelcome({ openPhone }) {
  const phone = await openPhone();
  await phone.getButton("Send me a code").waitFor();
  await phone.capture("welcome");

  await phone.press("Become a partner");
  await phone.capture("welcome-partner");

  await phone.press("Become a member");
  await phone.fill("Your e-mail", "anna@example");
  await phone.press("Send me a code");
  await phone.capture("welcome-invalid");

  await phone.fill("Your e-mail", "anna@example.com");
  await phone.setAirplaneMode(true);
  await phone.press("Send me a code");
  await phone.capture("welcome-offline");
}

export async function captureCodeEntry({ backend, openPhone }) {
  const email = `anne-marie.oneill.${randomUUID().slice(0, 4)}@fyraften.test`;
  const phone = await openPhone();
  await phone.fill("Your e-mail", email);
  await phone.press("Send me a code");
  await phone.fill("6-digit code", "042");
  await phone.capture("code");

  const code = await readInboxCode(backend, email);
  await phone.fill("6-digit code", getWrongCode(backend, code));
  await phone.getText("That code isn't right. 4 tries left.").waitFor();
  await phone.capture("code-wrong");

  await expireCodes(backend, email);
  await phone.page.evaluate(() => window.previewServices.clock.advance(600_000));
  await phone.fill("6-digit code", code);
  await phone.getText("That code has expired. Ask for a new one.").waitFor();
  await phone.capture("code-expired");

  await phone.setAirplaneMode(true);
  await phone.fill("6-digit code", code);
  await phone.capture("code-offline");

  await showHtml(phone.page, (await readLatestMail(backend, email)).html);
  await phone.capture("code-mail");
}

export async function captureSigningIn({ backend, openPhone }) {
  const member = await createMember(backend);
  const phone = await openPhone();
  await phone.page.route(/Firestore\/Listen/, () => {});
  await phone.signIn(member);
  await phone.getText("Signing you in…").waitFor();
  await phone.capture("signing-in");
  await phone.setAirplaneMode(true);
  await phone.capture("signing-in-offline");
}

// In a frame over the app, because a capture needs the app's own document.
function showHtml(page, srcdoc) {
  return page.evaluate((srcdoc) => {
    const style = "position:fixed;inset:50px 0 0;width:100%;height:100%;border:0;z-index:99999";
    document.body.append(Object.assign(document.createElement("iframe"), { srcdoc, style }));
  }, srcdoc);
}
