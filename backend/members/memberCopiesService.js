import { syncAttendeeCopies } from "../events/attendeeCopiesService.js";
import { syncBlockCopies } from "../friendships/blockService.js";
import { syncFriendshipCopies } from "../friendships/friendshipCopiesService.js";

/** Brings every copy that other members read in line with the member document. Idempotent. */
export async function syncMemberCopies({ database, userId, now }) {
  await syncFriendshipCopies({ database, userId });
  await syncBlockCopies({ database, userId });
  await syncAttendeeCopies({ database, userId, now });
}
