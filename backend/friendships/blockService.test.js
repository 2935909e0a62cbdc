import assert from "node:assert/strict";
import { test } from "node:test";
import {
  createFriendRequest,
  createFriendship
} from "@fyraften/dev/fixtures/friendshipFixtures.js";
import { assertRefusal } from "../tests/assertRefusal.js";
import { changeMember } from "../tests/changeMember.js";
import { createFriendScenario } from "../tests/createFriendScenario.js";
import { setDailyCount } from "../tests/setDailyCount.js";

/** Freja has blocked her friend Jonas. */
async function createBlockScenario(testContext) {
  const scenario = await createFriendScenario(testContext);
  const { backend, freja, jonas } = scenario;
  await createFriendship(backend, freja, jonas);
  await backend.call("blockMember", freja, jonas);
  return scenario;
}

test("blocking a friend deletes the friendship", async (t) => {
  const { backend } = await createBlockScenario(t);

  assert.deepEqual(await backend.listDocuments("friendships"), []);
});

test("a block hides the two from each other's search", async (t) => {
  const { freja, jonas, searchNames } = await createBlockScenario(t);

  assert.deepEqual(await searchNames(freja, "jonas"), []);
  assert.deepEqual(await searchNames(jonas, freja.memberNumber), []);
});

test("a block refuses requests in both directions as if the member did not exist", async (t) => {
  const { backend, freja, jonas } = await createBlockScenario(t);

  await assertRefusal(createFriendRequest(backend, freja, jonas), "member_not_found");
  await assertRefusal(createFriendRequest(backend, jonas, freja), "member_not_found");
});

test("the blocked member cannot remove a block", async (t) => {
  const { backend, freja, jonas, searchNames } = await createBlockScenario(t);

  await backend.call("unblockMember", jonas, freja);

  assert.deepEqual(await searchNames(jonas, "freja"), []);
});

test("the blocker can remove a block", async (t) => {
  const { backend, freja, jonas, searchNames } = await createBlockScenario(t);

  await backend.call("unblockMember", freja, jonas);

  assert.deepEqual(await searchNames(jonas, "freja"), ["Freja Holm"]);
});

test("a block holds no profile while the blocked member is suspended", async (t) => {
  const { backend, jonas } = await createBlockScenario(t);

  await changeMember(backend, jonas, { status: "suspended" });

  assert.equal((await backend.listDocuments("blocks"))[0].profile, null);
});

test("the 51st block of a day is refused", async (t) => {
  const { backend, freja, jonas } = await createFriendScenario(t);
  await setDailyCount(backend, { action: "block", userId: freja.userId, count: 50 });

  await assertRefusal(backend.call("blockMember", freja, jonas), "block_limit_reached");
});
