import assert from "node:assert/strict";
import { after, test } from "node:test";
import fc from "fast-check";
import {
  collection,
  collectionGroup,
  doc,
  documentId,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where
} from "firebase/firestore";
import { createRulesEnvironment, isAllowed } from "./createRulesEnvironment.js";

const { clients, listAllowedActors, close } = await createRulesEnvironment({
  "members/suspended": { status: "suspended", suspensionNote: "Shared the card." },
  "members/deleted": { status: "active" },
  "redemptions/ofSuspended": { memberUserId: "suspended", venueId: "salt" },
  "friendships/friend_member": { memberUserIds: ["friend", "member"] },
  "friendships/member_suspended": { memberUserIds: ["member", "suspended"] }
});
after(close);

function runQuery(client, path, ...filter) {
  return getDocs(query(collection(client, path), where(...filter)));
}

function writePreferences(fields) {
  return isAllowed(setDoc(doc(clients.member, "preferences/member"), fields));
}

test("an applicant cannot write her own role", async () => {
  assert.equal(
    await isAllowed(updateDoc(doc(clients.applicant, "users/applicant"), { role: "reviewer" })),
    false
  );
});

test("a suspended member cannot write her own status", async () => {
  assert.equal(
    await isAllowed(updateDoc(doc(clients.suspended, "members/suspended"), { status: "active" })),
    false
  );
});

test("a suspended member reads the note on her card", async () => {
  assert.equal(await isAllowed(getDoc(doc(clients.suspended, "members/suspended"))), true);
});

test("a suspended member with an old token cannot read her redemptions", async () => {
  assert.equal(
    await isAllowed(runQuery(clients.suspended, "redemptions", "memberUserId", "==", "suspended")),
    false
  );
});

test("a suspended member with an old token cannot read her friendships", async () => {
  assert.equal(
    await isAllowed(getDoc(doc(clients.suspended, "friendships/member_suspended"))),
    false
  );
});

test("a deleted account with an old token cannot read its card", async () => {
  assert.equal(await isAllowed(getDoc(doc(clients.deleted, "members/deleted"))), false);
});

test("only a member queries her own history", async () => {
  assert.deepEqual(
    await listAllowedActors((client) =>
      runQuery(client, "redemptions", "memberUserId", "==", "member")
    ),
    ["member"]
  );
});

test("only a venue's current staff query its redemptions", async () => {
  assert.deepEqual(
    await listAllowedActors((client) =>
      runQuery(client, "redemptions", "venueId", "==", "lanterne")
    ),
    ["staff"]
  );
});

test("only a member queries her own friendships, not her friend or a stranger", async () => {
  assert.deepEqual(
    await listAllowedActors((client) =>
      runQuery(client, "friendships", "memberUserIds", "array-contains", "member")
    ),
    ["member"]
  );
});

for (const [collectionName, expectedActors] of [
  ["eventAttendances", ["member"]],
  ["profileChanges", ["member", "reviewer"]]
]) {
  test(`a member's id in ${collectionName} is queried by ${expectedActors.join(", ")}`, async () => {
    assert.deepEqual(
      await listAllowedActors((client) =>
        runQuery(client, collectionName, documentId(), "==", "member")
      ),
      expectedActors
    );
  });

  test(`a member cannot query ${collectionName} for another id together with her own`, async () => {
    const request = runQuery(clients.member, collectionName, documentId(), "in", [
      "member",
      "friend"
    ]);

    assert.equal(await isAllowed(request), false);
  });
}

test("a former friend cannot read the friendship that was removed", async () => {
  assert.equal(
    await isAllowed(getDoc(doc(clients.stranger, "friendships/member_stranger"))),
    false
  );
});

test("a blocked member cannot query who blocked her", async () => {
  assert.equal(
    await isAllowed(runQuery(clients.stranger, "blocks", "blockedUserId", "==", "stranger")),
    false
  );
});

test("a member cannot query the members by a search token", async () => {
  assert.equal(
    await isAllowed(runQuery(clients.member, "members", "searchTokens", "array-contains", "fr")),
    false
  );
});

test("nobody reads the RSVPs of all events in one query", async () => {
  assert.deepEqual(
    await listAllowedActors((client) => getDocs(collectionGroup(client, "rsvps"))),
    []
  );
});

test("only the owner writes her preferences", async () => {
  assert.deepEqual(
    await listAllowedActors((client) =>
      setDoc(doc(client, "preferences/member"), { favouriteVenueIds: [] })
    ),
    ["member"]
  );
});

test("only the owner reads her preferences", async () => {
  assert.deepEqual(await listAllowedActors((client) => getDoc(doc(client, "preferences/member"))), [
    "member"
  ]);
});

test("a deleted account with an old token cannot recreate its preferences", async () => {
  assert.equal(
    await isAllowed(setDoc(doc(clients.deleted, "preferences/deleted"), { favouriteVenueIds: [] })),
    false
  );
});

test("preferences accept any list of up to 200 venue ids", async () => {
  const venueIds = fc.array(fc.stringMatching(/^[A-Za-z0-9]{20}$/), {
    maxLength: 200,
    size: "max"
  });

  await fc.assert(
    fc.asyncProperty(venueIds, (favouriteVenueIds) => writePreferences({ favouriteVenueIds })),
    { seed: 1, numRuns: 15 }
  );
});

test("preferences refuse any other field", async () => {
  const fieldNames = fc.oneof(
    fc.constantFrom("role", "memberStatus"),
    fc.stringMatching(/^[a-z]{1,12}$/)
  );

  await fc.assert(
    fc.asyncProperty(
      fieldNames,
      async (name) => !(await writePreferences({ favouriteVenueIds: [], [name]: "x" }))
    ),
    { seed: 1, numRuns: 15 }
  );
});

test("preferences refuse 201 favourites", async () => {
  assert.equal(
    await writePreferences({
      favouriteVenueIds: Array.from({ length: 201 }, (_, index) => `v${index}`)
    }),
    false
  );
});

test("preferences refuse an oversized id", async () => {
  assert.equal(await writePreferences({ favouriteVenueIds: ["x".repeat(20_000)] }), false);
});

test("preferences refuse a favourite that is not text", async () => {
  assert.equal(await writePreferences({ favouriteVenueIds: [{ note: "x" }] }), false);
});
