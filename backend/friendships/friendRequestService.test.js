import assert from "node:assert/strict";
import { test } from "node:test";
import { addFriendsInBulk, buildMembers } from "@fyraften/dev/fixtures/bulkMemberFixtures.js";
import {
  createFriendRequest,
  createFriendship
} from "@fyraften/dev/fixtures/friendshipFixtures.js";
import { assertRefusal } from "../tests/assertRefusal.js";
import { changeMember } from "../tests/changeMember.js";
import { createFriendScenario } from "../tests/createFriendScenario.js";
import { setDailyCount } from "../tests/setDailyCount.js";

test("accepting a request makes the two friends", async (t) => {
  const { backend, freja, jonas, listReadableFriendships } = await createFriendScenario(t);

  await createFriendship(backend, freja, jonas);

  const [friendship] = await listReadableFriendships(freja);
  assert.equal(friendship.status, "accepted");
  assert.equal(friendship.sides[jonas.userId].fullName, "Jonas Krogh");
});

test("a request to oneself is refused", async (t) => {
  const { backend, freja } = await createFriendScenario(t);

  await assertRefusal(createFriendRequest(backend, freja, freja), "self_target_forbidden");
});

test("a pending request cannot be duplicated in either direction", async (t) => {
  const { backend, freja, jonas } = await createFriendScenario(t);

  await createFriendRequest(backend, freja, jonas);

  await assertRefusal(createFriendRequest(backend, freja, jonas), "friend_request_already_sent");
  await assertRefusal(
    createFriendRequest(backend, jonas, freja),
    "friend_request_already_received"
  );
});

test("two members who send at once create one request", async (t) => {
  const { backend, freja, jonas } = await createFriendScenario(t);

  const results = await Promise.allSettled([
    createFriendRequest(backend, freja, jonas),
    createFriendRequest(backend, jonas, freja)
  ]);

  const reasons = results.flatMap(({ reason }) => (reason ? [reason.details?.reason] : []));
  assert.deepEqual(reasons, ["friend_request_already_received"]);
  assert.equal((await backend.listDocuments("friendships")).length, 1);
});

test("a request to a friend is refused", async (t) => {
  const { backend, freja, jonas } = await createFriendScenario(t);
  await createFriendship(backend, freja, jonas);

  await assertRefusal(createFriendRequest(backend, jonas, freja), "already_friends");
});

test("only the addressee can answer a request", async (t) => {
  const { backend, freja, jonas, amina, answerRequest } = await createFriendScenario(t);
  const friendshipId = await createFriendRequest(backend, freja, jonas);

  await assertRefusal(answerRequest(freja, friendshipId, true), "not_found");
  await assertRefusal(answerRequest(amina, friendshipId, true), "not_found");
});

test("a withdrawn request cannot be accepted", async (t) => {
  const { backend, freja, jonas, answerRequest } = await createFriendScenario(t);
  const friendshipId = await createFriendRequest(backend, freja, jonas);

  await backend.call("withdrawFriendRequest", freja, { friendshipId });

  await assertRefusal(answerRequest(jonas, friendshipId, true), "not_found");
});

test("a declined request can be repeated only after 30 days", async (t) => {
  const { backend, freja, jonas, answerRequest, listReadableFriendships } =
    await createFriendScenario(t);
  await answerRequest(jonas, await createFriendRequest(backend, freja, jonas), false);

  backend.clock.setNow("2027-02-14T19:59+01:00");
  await assertRefusal(createFriendRequest(backend, freja, jonas), "friend_request_cooldown");
  backend.clock.setNow("2027-02-14T20:05+01:00");
  await createFriendRequest(backend, freja, jonas);

  assert.equal((await listReadableFriendships(jonas))[0].status, "pending");
});

test("the requester cannot end the cooldown by deleting the declined request", async (t) => {
  const { backend, freja, jonas, answerRequest } = await createFriendScenario(t);
  const friendshipId = await createFriendRequest(backend, freja, jonas);
  await answerRequest(jonas, friendshipId, false);

  for (const name of ["withdrawFriendRequest", "removeFriend", "blockMember", "unblockMember"]) {
    await backend.call(name, freja, { friendshipId, memberNumber: jonas.memberNumber });
  }

  await assertRefusal(createFriendRequest(backend, freja, jonas), "friend_request_cooldown");
});

test("the member who declined can send a request at once", async (t) => {
  const { backend, freja, jonas, answerRequest, listReadableFriendships } =
    await createFriendScenario(t);
  await answerRequest(jonas, await createFriendRequest(backend, freja, jonas), false);

  await createFriendRequest(backend, jonas, freja);

  assert.equal((await listReadableFriendships(freja))[0].requesterId, jonas.userId);
});

test("a friend can remove a friendship", async (t) => {
  const { backend, freja, jonas } = await createFriendScenario(t);
  const friendshipId = await createFriendship(backend, freja, jonas);

  await backend.call("removeFriend", jonas, { friendshipId });

  assert.deepEqual(await backend.listDocuments("friendships"), []);
});

test("a third member cannot remove a friendship", async (t) => {
  const { backend, freja, jonas, amina } = await createFriendScenario(t);
  const friendshipId = await createFriendship(backend, freja, jonas);

  await backend.call("removeFriend", amina, { friendshipId });

  assert.equal((await backend.listDocuments("friendships")).length, 1);
});

test("a member with 500 friends cannot gain another in any way", async (t) => {
  const { backend, freja, jonas, amina, answerRequest } = await createFriendScenario(t);
  const outgoingId = await createFriendRequest(backend, freja, jonas);
  const incomingId = await createFriendRequest(backend, amina, freja);

  await addFriendsInBulk(backend, freja, buildMembers(backend, 500));

  await assertRefusal(createFriendRequest(backend, freja, jonas), "friend_limit_reached");
  await assertRefusal(answerRequest(freja, incomingId, true), "friend_limit_reached");
  await assertRefusal(answerRequest(jonas, outgoingId, true), "other_friend_limit_reached");
});

test("the 51st request of a day is refused", async (t) => {
  const { backend, freja, jonas, amina } = await createFriendScenario(t);
  await setDailyCount(backend, { action: "friendRequest", userId: freja.userId, count: 49 });

  await createFriendRequest(backend, freja, jonas);

  await assertRefusal(createFriendRequest(backend, freja, amina), "friend_request_limit_reached");
});

test("a request to a suspended member is refused", async (t) => {
  const { backend, freja, jonas } = await createFriendScenario(t);
  await changeMember(backend, jonas, { status: "suspended" });

  await assertRefusal(createFriendRequest(backend, freja, jonas), "member_not_found");
});
