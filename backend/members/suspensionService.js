import { DomainError } from "@fyraften/domain";
import { syncClaims } from "../auth/accountService.js";
import { recordDecision } from "../club/recordDecision.js";
import { requireOtherUser } from "../club/requireOtherUser.js";
import { createMemberRepository } from "../database/repositories/memberRepository.js";
import { createUserRepository } from "../database/repositories/userRepository.js";
import { syncMemberCopies } from "./memberCopiesService.js";
import { buildReinstatementMessage, buildSuspensionMessage } from "./suspensionMessages.js";

export function suspendMember(context) {
  const { input, now, getContactEmail } = context;
  const { note } = input;
  return changeMemberStatus(context, {
    fields: { status: "suspended", suspendedAt: now, suspensionNote: note },
    action: "member_suspended",
    unchangedReason: "already_suspended",
    buildMessage: ({ fullName }) =>
      buildSuspensionMessage({ fullName, note, contactEmail: getContactEmail() })
  });
}

export function reinstateMember(context) {
  return changeMemberStatus(context, {
    fields: { status: "active", suspendedAt: null, suspensionNote: null },
    action: "member_reinstated",
    unchangedReason: "not_suspended",
    buildMessage: buildReinstatementMessage
  });
}

async function changeMemberStatus(
  { database, auth, caller, input, now },
  { fields, action, unchangedReason, buildMessage }
) {
  const userId = input.memberUserId;
  requireOtherUser(caller, userId);

  const isChanged = await database.runTransaction(async (transaction) => {
    const members = createMemberRepository(transaction);
    const users = createUserRepository(transaction);
    const [member, user] = await Promise.all([members.getMember(userId), users.getUser(userId)]);
    if (!member || !user) throw new DomainError("not_found", `member ${userId} does not exist`);
    if (member.status === fields.status) return false;

    await members.updateMember(userId, fields);
    await users.updateAccess(user, { memberStatus: fields.status });
    await recordDecision(transaction, {
      user,
      message: buildMessage(member),
      action,
      caller,
      targetName: member.fullName,
      note: fields.suspensionNote,
      now
    });
    return true;
  });

  // These run for an unchanged status too, so that a retry finishes a call that crashed here.
  await syncClaims({ database, auth, userId });
  await syncMemberCopies({ database, userId, now });
  if (!isChanged) throw new DomainError(unchangedReason, `status is already ${fields.status}`);
}
