import { CODE_RESEND_INTERVAL_MS } from "@fyraften/domain";
import { screen, waitFor } from "@testing-library/react-native";
import { addEmailLineBreaks } from "../../src/utils/addEmailLineBreaks";
import { renderApp } from "../support/renderApp";
import { fillField, pressControl } from "../support/userActions";

const CODE_LABEL = "6-digit code";

async function requestCode(email) {
  await fillField("Your e-mail", email);
  await pressControl("Send me a code");
  await screen.findByLabelText(CODE_LABEL);
  return backend.readInboxCode(email);
}

test("a member signs in with a pasted code", async () => {
  const { email } = await backend.createMember();
  await renderApp();
  const code = await requestCode(email);

  await fillField(CODE_LABEL, ` ${code.slice(0, 3)} ${code.slice(3)}`);

  expect(await screen.findByRole("tab", { name: "Card" })).toBeOnTheScreen();
});

test("a code that is pasted after typed digits replaces them", async () => {
  const { email } = await backend.createMember();
  await renderApp();
  const code = await requestCode(email);
  await fillField(CODE_LABEL, "12");

  await fillField(CODE_LABEL, `12${code}`);

  expect(await screen.findByRole("tab", { name: "Card" })).toBeOnTheScreen();
});

test("a wrong code is cleared, with the number of tries left", async () => {
  await renderApp();
  const code = await requestCode(backend.createUniqueEmail());

  await fillField(CODE_LABEL, backend.getWrongCode(code));

  expect(await screen.findByText("That code isn't right. 4 tries left.")).toBeOnTheScreen();
  expect(screen.getByLabelText(CODE_LABEL)).toHaveDisplayValue("");
});

test("after an expired code a new one signs in", async () => {
  const { email } = await backend.createMember();
  const { device } = await renderApp();
  const expiredCode = await requestCode(email);
  await backend.expireCodes(email);
  await fillField(CODE_LABEL, expiredCode);
  await screen.findByText("That code has expired. Ask for a new one.");

  device.clock.advance(CODE_RESEND_INTERVAL_MS);
  await pressControl("Send a new code");
  await screen.findByText(/ask again in \d+ s/);
  await fillField(CODE_LABEL, await backend.readInboxCode(email));

  expect(await screen.findByRole("tab", { name: "Card" })).toBeOnTheScreen();
});

test("going back and sending the same address again keeps the first code", async () => {
  const email = backend.createUniqueEmail();
  await renderApp();
  const firstCode = await requestCode(email);

  await pressControl("Back");

  expect(await requestCode(email)).toBe(firstCode);
});

test("a retry signs in when Auth failed after the code was accepted", async () => {
  const { email } = await backend.createMember();
  const { services } = await renderApp();
  jest.spyOn(services.auth, "signIn").mockRejectedValueOnce(new Error("network-request-failed"));
  await fillField(CODE_LABEL, await requestCode(email));
  await screen.findByText("Something went wrong. Try again in a moment.");

  await pressControl("Sign in");

  expect(await screen.findByRole("tab", { name: "Card" })).toBeOnTheScreen();
});

test("a signed-in person changes the address with a code sent to the new one", async () => {
  const email = backend.createUniqueEmail();
  await renderApp({ account: await backend.createMember() });
  await pressControl("Profile");
  await pressControl(/^Sign-in address/);
  await fillField("New e-mail", email);
  await pressControl("Send a code");
  await screen.findByLabelText(CODE_LABEL);

  await fillField(CODE_LABEL, await backend.readInboxCode(email));

  await waitFor(() => expect(screen.queryByLabelText(CODE_LABEL)).not.toBeOnTheScreen());
  expect(await screen.findAllByText(addEmailLineBreaks(email))).not.toHaveLength(0);
});
