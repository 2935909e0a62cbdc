import { isDeepStrictEqual } from "node:util";
import { createMemberRepository } from "../database/repositories/memberRepository.js";
import { syncAttendeeCopies } from "../events/attendeeCopiesService.js";
import { syncBlockCopies } from "../friendships/blockService.js";
import { syncFriendshipCopies } from "../friendships/friendshipCopiesService.js";
import { getPublicProfile } from "./memberProfiles.js";

/** Brings every copy that other members read in line with the member document. Idempotent. */
export async function syncMemberCopies({ database, userId, now }) {
  const syncedMember = await createMemberRepository(database).getMember(userId);
  if (!syncedMember) return;

  await syncFriendshipCopies({ database, userId });
  await syncBlockCopies({ database, userId });
  await syncAttendeeCopies({ database, userId, now });

  // A change made in the meantime keeps `hasOutdatedCopies` set until its own sync completes.
  await database.runTransaction(async (transaction) => {
    const members = createMemberRepository(transaction);
    const member = await members.getMember(userId);
    if (member && isDeepStrictEqual(getCopiedFields(member), getCopiedFields(syncedMember))) {
      await members.markCopiesCurrent(userId);
    }
  });
}

/** The sweep step that resumes syncMemberCopies calls which a crash interrupted. */
export async function finishMemberCopies({ database, now }) {
  for (const { id } of await createMemberRepository(database).listWithOutdatedCopies()) {
    await syncMemberCopies({ database, userId: id, now });
  }
}

function getCopiedFields(member) {
  return { ...getPublicProfile(member), status: member.status, shareVisits: member.shareVisits };
}
