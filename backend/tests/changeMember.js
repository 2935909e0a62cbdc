import { syncMemberCopies } from "../members/memberCopiesService.js";

/** Writes `fields` to the member's document, with no check, and updates its copies. */
export async function changeMember({ database, clock }, { userId }, fields) {
  await database.update(`members/${userId}`, fields);
  await syncMemberCopies({ database, userId, now: clock.getNow() });
}
