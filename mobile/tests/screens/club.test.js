import { screen } from "@testing-library/react-native";
import { addEmailLineBreaks } from "../../src/utils/addEmailLineBreaks";
import { renderApp } from "../support/renderApp";
import { fillField, openTab, pressControl, pressText } from "../support/userActions";

async function openReviewerTab(title) {
  const reviewer = await backend.createReviewer();
  await renderApp({ account: reviewer });
  await openTab(title);
  return reviewer;
}

async function openMember({ fullName }, searchText) {
  await fillField("Name or member number", searchText);
  await pressText(fullName);
}

function createNamedMember() {
  return backend.createMember({ fullName: backend.createUniqueName() });
}

test("a member found by number is suspended with a note", async () => {
  const member = await createNamedMember();
  await openReviewerTab("Members");
  await openMember(member, member.memberNumber.replace(/^M-0*/, ""));

  await pressControl("Suspend");
  await fillField("Note to the member", "Your card was lent out.");
  await pressControl("Suspend and send note");

  expect(await screen.findByRole("button", { name: "Reinstate" })).toBeOnTheScreen();
  expect(screen.getByText("Your card was lent out.")).toBeOnTheScreen();
});

test("a suspended member found by name is reinstated", async () => {
  const member = await createNamedMember();
  const reviewer = await openReviewerTab("Members");
  await backend.call("suspendMember", reviewer, { memberUserId: member.userId, note: "Conduct." });
  await openMember(member, member.fullName);

  await pressControl("Reinstate");
  await pressControl("Reinstate member");

  expect(await screen.findByRole("button", { name: "Suspend" })).toBeOnTheScreen();
});

test("a report about a member is closed from their screen", async () => {
  const reported = await createNamedMember();
  await backend.createMemberReport({ reporter: await backend.createMember(), reported });
  await openReviewerTab("Members");
  await openMember(reported, reported.fullName);

  await pressControl("Close report");

  expect(await screen.findByText("Closed")).toBeOnTheScreen();
});

test("an added reviewer is listed", async () => {
  const email = backend.createUniqueEmail();
  await openReviewerTab("Club");
  await pressControl("Add a reviewer");
  await fillField("Their e-mail address", email);

  await pressControl("Add reviewer");

  expect(await screen.findByRole("button", { name: `Remove ${email}` })).toBeOnTheScreen();
});

test("a reviewer removes another reviewer", async () => {
  const { email } = await backend.createReviewer();
  await openReviewerTab("Club");

  await pressControl(`Remove ${email}`);
  await pressControl("Remove reviewer");

  expect(
    await screen.findByText(addEmailLineBreaks(`${email} is no longer a reviewer`))
  ).toBeOnTheScreen();
});
