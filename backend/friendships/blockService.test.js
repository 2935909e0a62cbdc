import assert from "node:assert/strict";
import { test } from "node:test";
import {
  createFriendRequest,
  createFriendship
} from "@fyraften/dev/fixtures/friendshipFixtures.js";
import { assertRefusal } from "../tests/assertRefusal.js";
import { createFriendScenario } from "../tests/createFriendScenario.js";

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

test("only the blocker can lift a block", async (t) => {
  const { backend, freja, jonas, searchNames } = await createBlockScenario(t);

  await backend.call("unblockMember", jonas, freja);
  assert.deepEqual(await searchNames(jonas, "freja"), []);

  await backend.call("unblockMember", freja, jonas);
  assert.deepEqual(await searchNames(jonas, "freja"), ["Freja Holm"]);
});

test("a block holds no profile while the blocked member is suspended", async (t) => {
  const { backend, jonas, changeMember } = await createBlockScenario(t);

  await changeMember(jonas, { status: "suspended" });

  assert.equal((await backend.listDocuments("blocks"))[0].profile, null);
});

test("the 51st block of a day is refused", async (t) => {
  const { backend, freja, jonas, setDailyCount } = await createFriendScenario(t);
  await setDailyCount("block", freja, 50);

  await assertRefusal(backend.call("blockMember", freja, jonas), "block_limit_reached");
});
