import assert from "node:assert/strict";
import { test } from "node:test";
import { addFriendsInBulk, buildMembers } from "@fyraften/dev/fixtures/bulkMemberFixtures.js";
import {
  createFriendRequest,
  createFriendship
} from "@fyraften/dev/fixtures/friendshipFixtures.js";
import { changeMember } from "../tests/changeMember.js";
import { createFriendScenario } from "../tests/createFriendScenario.js";

const VISIT = { venueId: "lanterne", date: "2027-01-15" };

/** Freja and Jonas are friends, and Jonas has one redemption whose trigger has run. */
async function createFeedScenario(testContext) {
  const scenario = await createFriendScenario(testContext);
  const { backend, freja, jonas } = scenario;

  async function addRedemption(fields) {
    const reference = await backend.firestore.collection("redemptions").add({
      memberUserId: jonas.userId,
      venueId: VISIT.venueId,
      redeemedAt: new Date("2027-01-15T19:41+01:00"),
      estSavingDkk: 80,
      ...fields
    });
    await backend.functions.shareRedemptionVisit.run({ data: await reference.get() });
  }

  await createFriendship(backend, freja, jonas);
  await addRedemption();
  return {
    ...scenario,
    addRedemption,
    setSharing: (shareVisits) => backend.call("setVisitSharing", jonas, { shareVisits }),
    listVisitsSeenBy: async (member) =>
      (await scenario.listReadableFriendships(member)).flatMap(
        ({ sides }) => sides[jonas.userId].visits
      )
  };
}

test("a redemption reaches a friend as a venue and a date only", async (t) => {
  const { freja, listVisitsSeenBy } = await createFeedScenario(t);

  assert.deepEqual(await listVisitsSeenBy(freja), [VISIT]);
});

test("a redemption changes nothing in the friendship but its visits", async (t) => {
  const { freja, jonas, addRedemption, listReadableFriendships } = await createFeedScenario(t);
  const [expected] = await listReadableFriendships(freja);
  expected.sides[jonas.userId].visits.unshift({ venueId: "havnelys", date: "2027-01-16" });

  await addRedemption({ venueId: "havnelys", redeemedAt: new Date("2027-01-15T23:30Z") });

  assert.deepEqual(await listReadableFriendships(freja), [expected]);
});

test("two redemptions at a venue on one day are one visit", async (t) => {
  const { freja, addRedemption, listVisitsSeenBy } = await createFeedScenario(t);

  await addRedemption({ redeemedAt: new Date("2027-01-15T19:55+01:00") });

  assert.deepEqual(await listVisitsSeenBy(freja), [VISIT]);
});

test("turning sharing off removes the visits from 200 friendships before it returns", async (t) => {
  const { backend, jonas, addRedemption, setSharing, listVisitsSeenBy } =
    await createFeedScenario(t);
  await addFriendsInBulk(backend, jonas, buildMembers(backend, 199));
  await addRedemption();
  assert.equal((await listVisitsSeenBy(jonas)).length, 200);

  await setSharing(false);

  assert.deepEqual(await listVisitsSeenBy(jonas), []);
});

test("a trigger that runs after sharing was turned off copies nothing", async (t) => {
  const { freja, addRedemption, setSharing, listVisitsSeenBy } = await createFeedScenario(t);
  await setSharing(false);

  await addRedemption();

  assert.deepEqual(await listVisitsSeenBy(freja), []);
});

test("turning sharing on brings the visits back", async (t) => {
  const { freja, setSharing, listVisitsSeenBy } = await createFeedScenario(t);
  await setSharing(false);

  await setSharing(true);

  assert.deepEqual(await listVisitsSeenBy(freja), [VISIT]);
});

test("a pending request holds no visit", async (t) => {
  const { backend, jonas, amina, addRedemption, listVisitsSeenBy } = await createFeedScenario(t);
  await createFriendRequest(backend, amina, jonas);

  await addRedemption();

  assert.deepEqual(await listVisitsSeenBy(amina), []);
});

test("a new friend sees earlier visits", async (t) => {
  const { backend, jonas, amina, listVisitsSeenBy } = await createFeedScenario(t);

  await createFriendship(backend, amina, jonas);

  assert.deepEqual(await listVisitsSeenBy(amina), [VISIT]);
});

test("a new friend of a member who does not share sees no visit", async (t) => {
  const { backend, jonas, amina, setSharing, listVisitsSeenBy } = await createFeedScenario(t);
  await setSharing(false);

  await createFriendship(backend, amina, jonas);

  assert.deepEqual(await listVisitsSeenBy(amina), []);
});

test("a suspended member's friendship is hidden until reinstatement", async (t) => {
  const { backend, freja, jonas, listReadableFriendships, listVisitsSeenBy } =
    await createFeedScenario(t);

  await changeMember(backend, jonas, { status: "suspended" });
  assert.deepEqual(await listReadableFriendships(freja), []);

  await changeMember(backend, jonas, { status: "active" });
  assert.deepEqual(await listVisitsSeenBy(freja), [VISIT]);
});

test("a new name and photo reach friends", async (t) => {
  const { backend, freja, jonas, listReadableFriendships } = await createFeedScenario(t);

  await changeMember(backend, jonas, { fullName: "Jonas Holm", photoUrl: "/getImage/new" });

  const { fullName, photoUrl } = (await listReadableFriendships(freja))[0].sides[jonas.userId];
  assert.deepEqual([fullName, photoUrl], ["Jonas Holm", "/getImage/new"]);
});
