import assert from "node:assert/strict";
import { test } from "node:test";
import { createFriendship } from "@fyraften/dev/fixtures/friendshipFixtures.js";
import { createMemberRepository } from "../database/repositories/memberRepository.js";
import { runSweep } from "../privacy/sweepService.js";
import { createFriendScenario } from "../tests/createFriendScenario.js";

test("the sweep hides a member whose suspension crashed before the copies changed", async (t) => {
  const { backend, freja, jonas, listReadableFriendships } = await createFriendScenario(t);
  await createFriendship(backend, freja, jonas);
  await createMemberRepository(backend.database).updateMember(jonas.userId, {
    status: "suspended"
  });

  await runSweep({ ...backend, now: backend.clock.getNow() });

  assert.deepEqual(await listReadableFriendships(freja), []);
});

test("a completed change leaves nothing for the sweep", async (t) => {
  const { backend, jonas } = await createFriendScenario(t);

  await backend.call("setVisitSharing", jonas, { shareVisits: false });

  assert.deepEqual(await createMemberRepository(backend.database).listWithOutdatedCopies(), []);
});

test("a new role reaches friends", async (t) => {
  const { backend, freja, jonas, listReadableFriendships } = await createFriendScenario(t);
  await createFriendship(backend, freja, jonas);

  await backend.call("updateProfile", jonas, { jobRole: "chef", workplace: "Glød" });

  assert.equal((await listReadableFriendships(freja))[0].sides[jonas.userId].jobRole, "chef");
});
