import { drawPortrait } from "@fyraften/dev/demoData/drawPortrait.js";
import { changeAccess, createMember } from "@fyraften/dev/fixtures/accountFixtures.js";
import {
  createMemberWithPhoto,
  createProfileChange
} from "@fyraften/dev/fixtures/profileFixtures.js";
import { captureRefusals } from "../../support/captureRefusals.js";
import { pressRow } from "../../support/pressRow.js";
import { scrollToTop } from "../../support/scrollToTop.js";

const SEARCH_LABEL = "Name or member number";
const LONG_NAME = "Maria Alexandra Konstantinopoulou-Østergaard de la Cruz y Fernández Kjærsgaard";

export async function captureMembers({ openPhone }) {
  const phone = await openPhone({ login: "reviewer" });
  await phone.openTab("Members");
  await phone.getText(/^M-\d+/).waitFor();
  await phone.capture("members");

  await pressRow(phone, "Reports");
  await phone.getButton("View member").waitFor();
  await phone.capture("reports");

  await phone.press("View member");
  await phone.getButton("Suspend").waitFor();
  await phone.capture("member");

  await phone.press("Suspend");
  await phone.press("Suspend and send note");
  await phone.capture("suspend-without-note");
  await phone.press("Conduct", "checkbox");
  await captureRefusals(phone, {
    functionName: "suspendMember",
    buttonName: "Suspend and send note",
    reasons: ["already_suspended"]
  });
  await phone.press("Close");
  await phone.capture("discard-note");
  await phone.press("Discard");
  await phone.press("Back");
  await phone.press("Back");

  await phone.fill(SEARCH_LABEL, "zzz");
  await phone.getText("No member matches").waitFor();
  await phone.capture("no-match");
  await phone.press("Show all members");

  await phone.press("Suspended", "radio");
  await phone.getText("Alma Thygesen").waitFor({ state: "hidden" });
  await phone.getText("Kasper Brandt").waitFor();
  await phone.capture("members-suspended");
  await pressRow(phone, "Kasper Brandt");
  await phone.getButton("Reinstate").waitFor();
  await phone.capture("member-suspended");
  await phone.press("Reinstate");
  await captureRefusals(phone, {
    functionName: "reinstateMember",
    buttonName: "Reinstate member",
    reasons: ["not_suspended"]
  });
}

export async function captureProfileChanges({ backend, openPhone }) {
  const account = await createMemberWithPhoto(backend, {
    fullName: "Maria Østergaard",
    buffer: await drawPortrait("Maria", { hairStyle: "curls" })
  });
  await createProfileChange(backend, account, { fullName: LONG_NAME });
  await changeAccess(backend, account, { isReviewer: true });
  const phone = await openPhone({ account });
  await phone.openTab("Members");
  await pressRow(phone, "New names and photos");
  await phone.getText("On the card").waitFor();
  await phone.capture("profile-changes");

  await phone.page.getByRole("button", { name: "Decline M-" }).first().click();
  await phone.capture("decline");
  await phone.press("Nickname", "checkbox");
  await captureRefusals(phone, {
    functionName: "rejectProfileChange",
    buttonName: "Decline and send the note",
    reasons: ["profile_change_outdated"]
  });
  await phone.press("Close");
  await phone.press("Discard");

  await scrollToTop(phone.getText(account.memberNumber));
  await phone.capture("own-change");
  await phone.press("Back");

  await phone.fill(SEARCH_LABEL, account.memberNumber);
  await pressRow(phone, account.memberNumber);
  await phone.getText("Nobody has reported them.").waitFor();
  await phone.capture("own-card");
  await phone.press("Back");

  const leavingMember = await createMember(backend);
  await phone.fill(SEARCH_LABEL, leavingMember.memberNumber);
  await pressRow(phone, leavingMember.memberNumber);
  await backend.call("requestDeletion", leavingMember);
  await phone.getText("This member is gone").waitFor();
  await phone.capture("member-gone");

  await backend.call("withdrawProfileChange", account);
  await changeAccess(backend, account, { isReviewer: false });
}
