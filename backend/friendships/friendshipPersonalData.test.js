import assert from "node:assert/strict";
import { test } from "node:test";
import { createFriendship } from "@fyraften/dev/fixtures/friendshipFixtures.js";
import { createFriendScenario } from "../tests/createFriendScenario.js";
import { eraseFriendshipData, exportFriendshipData } from "./friendshipPersonalData.js";

test("the export names the member's friends", async (t) => {
  const { backend, freja, jonas } = await createFriendScenario(t);
  await createFriendship(backend, freja, jonas);

  const { friendships } = await exportFriendshipData({ ...backend, ...freja });

  assert.deepEqual(
    friendships.map(({ fullName }) => fullName),
    ["Jonas Krogh"]
  );
});

test("the export does not name who has blocked the member", async (t) => {
  const { backend, freja, amina } = await createFriendScenario(t);
  await backend.call("blockMember", amina, freja);

  const { friendships, blockedMembers } = await exportFriendshipData({ ...backend, ...freja });

  assert.deepEqual([friendships, blockedMembers], [[], []]);
});

test("erasing deletes friendships, and blocks in both directions", async (t) => {
  const { backend, freja, jonas, amina } = await createFriendScenario(t);
  await createFriendship(backend, freja, jonas);
  await backend.call("blockMember", amina, freja);
  await backend.call("blockMember", freja, amina);

  await eraseFriendshipData({ ...backend, ...freja });

  assert.deepEqual(await backend.listDocuments("friendships"), []);
  assert.deepEqual(await backend.listDocuments("blocks"), []);
});
