import { createMembersInBulk } from "@fyraften/dev/fixtures/bulkMemberFixtures.js";
import { createTestBackend } from "./createTestBackend.js";

/** Returns a backend with three unrelated members, and actions. */
export async function createFriendScenario(testContext) {
  const backend = createTestBackend(testContext);
  const [freja, jonas, amina] = await createMembersInBulk(backend, [
    "Freja Holm",
    "Jonas Krogh",
    "Amina Saleh"
  ]);

  return {
    backend,
    freja,
    jonas,
    amina,
    answerRequest: (member, friendshipId, isAccepted) =>
      backend.call("respondToFriendRequest", member, { friendshipId, isAccepted }),
    searchNames: async (member, query) =>
      (await backend.call("searchMembers", member, { query })).members.map(
        ({ fullName }) => fullName
      ),
    /** The documents that the security rules let `member` read. */
    listReadableFriendships: ({ userId }) =>
      backend.database.list(
        backend.database.collection("friendships").where("memberUserIds", "array-contains", userId)
      )
  };
}
