import { createMember, createUniqueEmail } from "@fyraften/dev/fixtures/accountFixtures.js";
import { captureRefusals } from "../../support/captureRefusals.js";
import { pressRow } from "../../support/pressRow.js";

export async function captureSignInRefusals({ openPhone }) {
  const phone = await openPhone();
  await phone.fill("Your e-mail", createUniqueEmail());
  await captureRefusals(phone, {
    functionName: "requestSignInCode",
    buttonName: "Send me a code",
    reasons: ["code_requested_too_soon", "code_request_limit_reached", "code_not_sent"]
  });

  await phone.press("Send me a code");
  await captureRefusals(phone, {
    functionName: "verifySignInCode",
    sendRequest: () => phone.fill("6-digit code", "123456"),
    reasons: ["code_attempts_exhausted", "code_failure_limit_reached", "account_deletion_pending"]
  });
}

export async function captureMemberRefusals({ backend, openPhone }) {
  const member = await createMember(backend, { fullName: "Ida Høst" });
  await backend.call("setVisitSharing", member, { shareVisits: true });
  const phone = await openPhone({ account: member });
  await phone.openTab("Events");
  await pressRow(phone, "Growers of the Jura");
  await captureRefusals(phone, {
    functionName: "rsvp",
    buttonName: "RSVP",
    reasons: ["event_full", "event_cancelled", "event_ended", "event_venue_inactive"]
  });
  await phone.press("Back");

  await phone.openTab("Friends");
  await phone.getText("Add colleagues to see where they've been.").waitFor();
  await captureRefusals(phone, {
    functionName: "searchMembers",
    sendRequest: () => phone.fill("Name or member number", "amina"),
    reasons: ["member_search_limit_reached"]
  });
  await phone.fill("Name or member number", "lukasz");
  await captureRefusals(phone, {
    functionName: "sendFriendRequest",
    buttonName: "Add Łukasz Żółć",
    reasons: [
      "member_not_found",
      "already_friends",
      "friend_request_already_sent",
      "friend_request_already_received",
      "friend_request_cooldown",
      "friend_request_limit_reached",
      "friend_limit_reached",
      "other_friend_limit_reached"
    ]
  });

  await pressRow(phone, /^Łukasz Żółć/);
  await phone.press("More options");
  await phone.press("Block");
  await captureRefusals(phone, {
    functionName: "blockMember",
    buttonName: "Yes, block",
    reasons: ["block_limit_reached"]
  });
  await phone.press("Close");
  await phone.press("More options");
  await phone.press("Report to the club");
  await phone.fill("What happened?", "Lent the card to someone else.");
  await captureRefusals(phone, {
    functionName: "reportMember",
    buttonName: "Send report",
    reasons: ["member_report_limit_reached"]
  });
}
