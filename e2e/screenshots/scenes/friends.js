import { createMember } from "@fyraften/dev/fixtures/accountFixtures.js";
import {
  createFriendRequest,
  createFriendship
} from "@fyraften/dev/fixtures/friendshipFixtures.js";
import { pressRow } from "../../support/pressRow.js";

const SEARCH_LABEL = "Name or member number";
const LONG_NAME =
  "Maximiliane Wolfeschlegelsteinhausen-Østergaard de la Santísima Trinidad O'Neill";

export async function captureFriends({ openPhone }) {
  const phone = await openPhone({ login: "member" });
  await phone.openTab("Friends");
  await phone.getText("Where they've been").waitFor();
  await phone.capture("friends-feed");

  await phone.fill(SEARCH_LABEL, "s");
  await phone.capture("friends-search-short");
  await phone.fill(SEARCH_LABEL, "so");
  await phone.getText("Sofía Herrera").waitFor();
  await phone.capture("friends-search");
  await phone.fill(SEARCH_LABEL, "zzz");
  await phone.getText("No members found").waitFor();
  await phone.capture("friends-search-empty");

  await phone.press("Clear search");
  await phone.press("All friends");
  await phone.capture("friends-list");
  await pressRow(phone, "Jonas Krogh");
  await phone.capture("friends-colleague");
  await phone.press("More options");
  await phone.capture("friends-colleague-options");
  await phone.press("Report to the club");
  await phone.press("Send report");
  await phone.capture("friends-report");
}

export async function captureFirstFriend({ backend, openPhone }) {
  const member = await createMember(backend, { fullName: "Ida Sommer" });
  const requester = await createMember(backend, { fullName: LONG_NAME });
  const phone = await openPhone({ account: member });
  await phone.openTab("Friends");
  await phone.getText("Add colleagues to see where they've been.").waitFor();
  await phone.capture("friends-empty");

  await phone.fill(SEARCH_LABEL, "lukasz");
  await phone.press("Add Łukasz Żółć");
  await phone.capture("friends-sharing-notice");
  await phone.press("Close");
  await pressRow(phone, /^Łukasz Żółć/);
  await phone.capture("friends-colleague-stranger");
  await phone.press("Back");
  await phone.setAirplaneMode(true);
  await phone.fill(SEARCH_LABEL, "amina");
  await phone.getText("Try again").waitFor();
  await phone.capture("friends-search-offline");
  await phone.setAirplaneMode(false);
  await phone.press("Clear search");

  await createFriendRequest(backend, requester, member);
  await phone.getText(LONG_NAME).waitFor();
  await phone.capture("friends-request-long");
  await pressRow(phone, new RegExp(`^${LONG_NAME}`));
  await phone.capture("friends-colleague-request-long");
  await phone.press("More options");
  await phone.press("Block");
  await phone.capture("friends-block-confirmation");
  await phone.press("Yes, block");

  await phone.press("Profile");
  await phone.press("Blocked members");
  await phone.getButton(`Unblock ${LONG_NAME}`).waitFor();
  await phone.capture("friends-blocked");
  await phone.press(`Unblock ${LONG_NAME}`);
  await phone.getText("Nobody is blocked").waitFor();
  await phone.capture("friends-blocked-empty");
}

export async function captureOnlyFriend({ backend, openPhone }) {
  const member = await createMember(backend, { fullName: "Ida Forår" });
  await createFriendship(backend, await createMember(backend, { fullName: "Noah Lind" }), member);
  const phone = await openPhone({ account: member });
  await phone.openTab("Friends");
  await phone.getText("No visits yet").waitFor();
  await phone.capture("friends-no-visits");

  await phone.page.route("**/searchMembers", () => {});
  await phone.fill(SEARCH_LABEL, "amina");
  await phone.capture("friends-search-loading");
  await phone.press("Clear search");

  await phone.press("All friends");
  await pressRow(phone, "Noah Lind");
  await phone.capture("friends-colleague-no-visits");
  await phone.press("More options");
  await phone.press("Remove friend");
  await phone.capture("friends-remove-confirmation");
  await phone.press("Yes, remove");
  await phone.getButton("Add friend").waitFor();
  await phone.press("Back");
  await phone.capture("friends-list-empty");
}
