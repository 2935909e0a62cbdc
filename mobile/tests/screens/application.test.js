import { screen, waitFor, within } from "@testing-library/react-native";
import { Image } from "expo-image";
import { RequestError } from "../../src/utils/RequestError";
import { renderApp } from "../support/renderApp";
import { fillField, openTab, pressControl } from "../support/userActions";

async function fillApplication() {
  await pressControl("Add photo from the gallery");
  await screen.findByLabelText("Chosen photo");
  await fillField("Full name", "Łukasz Żółć");
  await pressControl("Chef", "radio");
  await fillField("Current workplace", "Salt & Siv");
  await pressControl("Add proof from the gallery");
  await pressControl("Add box");
}

async function closeBoxEditor() {
  await pressControl("Done");
  await screen.findByText("1 area covered");
}

/** Returns a spy on the app's calls, and the `wrapServices` that installs it. */
function createCallSpy() {
  const callSpy = jest.fn();
  function wrapServices(services) {
    callSpy.mockImplementation(services.functions.call);
    return { ...services, functions: { ...services.functions, call: callSpy } };
  }
  return { callSpy, wrapServices };
}

async function createRejectedApplicant(note) {
  const applicant = await backend.createApplicant();
  const { applicationId } = applicant;
  await backend.call("rejectApplication", await backend.createReviewer(), { applicationId, note });
  return applicant;
}

test("a complete application leads to Pending with the status pending", async () => {
  await renderApp({ account: await backend.createAccount() });
  await fillApplication();
  await closeBoxEditor();

  await pressControl("Submit application");

  expect(await screen.findByText("Pending")).toBeOnTheScreen();
  expect(screen.getByText("Łukasz Żółć")).toBeOnTheScreen();
});

test("an empty application names each missing field", async () => {
  await renderApp({ account: await backend.createAccount() });

  await pressControl("Submit application");

  for (const message of [
    "Add a photo of yourself.",
    "Enter your full name.",
    "Choose your role.",
    "Enter where you work.",
    "Add a payslip or a letter from your employer."
  ]) {
    expect(await screen.findByText(message)).toBeOnTheScreen();
  }
});

test("a box positioned with buttons alone is uploaded with the proof", async () => {
  const { callSpy, wrapServices } = createCallSpy();
  await renderApp({ account: await backend.createAccount(), wrapServices });
  await fillApplication();
  await pressControl("Move down");
  await pressControl("Use the arrows to resize");
  await pressControl("Wider");
  await closeBoxEditor();

  await pressControl("Submit application");
  await screen.findByText("Pending");

  const [, { redactions }] = callSpy.mock.calls.find(([, input]) => input?.purpose === "proof");
  expect(redactions).toEqual([
    { x: 0.3, y: expect.closeTo(0.32), width: expect.closeTo(0.42), height: 0.05 }
  ]);
});

test("a failed upload keeps the form, and the retry submits it", async () => {
  const { callSpy, wrapServices } = createCallSpy();
  await renderApp({ account: await backend.createAccount(), wrapServices });
  await fillApplication();
  await closeBoxEditor();
  callSpy.mockRejectedValueOnce(new RequestError("timeout", "uploadImage timed out"));
  await pressControl("Submit application");

  await pressControl("Try again");

  expect(await screen.findByText("Pending")).toBeOnTheScreen();
});

test("the draft survives a restart, with its photos and boxes", async () => {
  const app = await renderApp({ account: await backend.createAccount() });
  await fillApplication();
  await closeBoxEditor();

  await app.restart();

  expect(await screen.findByLabelText("Full name")).toHaveDisplayValue("Łukasz Żółć");
  expect(screen.getByLabelText("Chosen photo")).toBeOnTheScreen();
  expect(screen.getByText("1 area covered")).toBeOnTheScreen();
});

test("Pending shows its stored copy after a restart without signal", async () => {
  const app = await renderApp({ account: await backend.createApplicant() });
  await screen.findByText("Pending");
  await waitFor(async () => {
    const entries = await app.device.storage.multiGet(await app.device.storage.getAllKeys());
    expect(JSON.stringify(entries)).toContain("submittedAt");
  });
  app.device.connectivity.setOnline(false);

  await app.restart();

  expect(await screen.findByText("Pending")).toBeOnTheScreen();
  expect(screen.getByText(/Last updated/)).toBeOnTheScreen();
});

test("a rejected applicant sees the note and resubmits the prefilled form", async () => {
  const applicant = await createRejectedApplicant("Which Salt & Siv is it?");
  await renderApp({ account: applicant });
  expect(await screen.findByText("Which Salt & Siv is it?")).toBeOnTheScreen();

  await pressControl("Resubmit");
  expect(await screen.findByLabelText("Full name")).toHaveDisplayValue(applicant.fullName);
  await pressControl("Submit application");

  expect(await screen.findByText("Pending")).toBeOnTheScreen();
});

test("approval opens a card with the applicant's name, photo and member number", async () => {
  const applicant = await backend.createApplicant();
  const { applicationId, fullName } = applicant;
  await renderApp({ account: applicant });
  await screen.findByText("Pending");

  const { memberNumber } = await backend.call(
    "approveApplication",
    await backend.createReviewer(),
    { applicationId }
  );
  await openTab("Card");

  expect(memberNumber).toMatch(/^M-\d{6}$/);
  expect(await screen.findByText(memberNumber)).toBeOnTheScreen();
  expect(screen.getByText(fullName)).toBeOnTheScreen();
  const cardPhoto = within(screen.getByLabelText(`Photo of ${fullName}`));
  await waitFor(() => expect(cardPhoto.UNSAFE_getByType(Image).props.source.uri).toBeTruthy());
});

test("a suspended member reads the reviewer's note", async () => {
  const member = await backend.createMember();
  await backend.call("suspendMember", await backend.createReviewer(), {
    memberUserId: member.userId,
    note: "Your card was lent out."
  });

  await renderApp({ account: member });

  expect(await screen.findByText("Your card was lent out.")).toBeOnTheScreen();
});
