import { isDeepStrictEqual } from "node:util";
import { createMemberRepository } from "../database/repositories/memberRepository.js";
import { syncAttendeeCopies, syncCurrentAttendeeCopies } from "../events/attendeeCopiesService.js";
import { syncBlockCopies } from "../friendships/blockCopiesService.js";
import { syncFriendshipCopies } from "../friendships/friendshipCopiesService.js";
import { getActiveCaller, getPublicProfile } from "./memberProfiles.js";

/** Brings every copy that other members read in line with the member document. Idempotent. */
export async function syncMemberCopies({ database, userId, now }) {
  const member = await createMemberRepository(database).getMember(userId);
  if (!member) return;

  await syncFriendshipCopies({ database, userId });
  await syncBlockCopies({ database, userId });
  await syncAttendeeCopies({ database, userId, now });
  await markCopiesCurrent(database, member);
}

/**
 * Writes `fields`, which hold no name, photo or status, to the caller's member document, and
 * updates only the copies that they affect. A past guest list may keep an older `jobRole`.
 */
export async function updateOwnMember({ database, caller, fields, now }) {
  const { userId } = caller;
  const previous = await database.runTransaction(async (transaction) => {
    const member = await getActiveCaller(transaction, caller);
    await createMemberRepository(transaction).updateMember(userId, fields);
    return member;
  });
  // An earlier change, of any field, has not reached every copy.
  if (previous.hasOutdatedCopies) return syncMemberCopies({ database, userId, now });

  const member = { ...previous, ...fields };
  if (!hasSameCopiedFields(member, previous)) await syncFriendshipCopies({ database, userId });
  if (member.jobRole !== previous.jobRole) {
    await syncBlockCopies({ database, userId });
    await syncCurrentAttendeeCopies({ database, userId });
  }
  await markCopiesCurrent(database, member);
}

/** The sweep step that resumes the updates of copies which a crash interrupted. */
export async function finishMemberCopies({ database, now }) {
  for (const { id } of await createMemberRepository(database).listWithOutdatedCopies()) {
    await syncMemberCopies({ database, userId: id, now });
  }
}

// A change made since `syncedMember` keeps `hasOutdatedCopies` set until its own sync completes.
function markCopiesCurrent(database, syncedMember) {
  return database.runTransaction(async (transaction) => {
    const members = createMemberRepository(transaction);
    const member = await members.getMember(syncedMember.id);
    if (member && hasSameCopiedFields(member, syncedMember)) {
      await members.markCopiesCurrent(member.id);
    }
  });
}

function hasSameCopiedFields(first, second) {
  return isDeepStrictEqual(getCopiedFields(first), getCopiedFields(second));
}

function getCopiedFields(member) {
  return { ...getPublicProfile(member), status: member.status, shareVisits: member.shareVisits };
}
