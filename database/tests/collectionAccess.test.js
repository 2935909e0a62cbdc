import assert from "node:assert/strict";
import { after, test } from "node:test";
import { collection, deleteDoc, doc, getDoc, getDocs, setDoc, updateDoc } from "firebase/firestore";
import { createRulesEnvironment } from "./createRulesEnvironment.js";

const MEMBERS = ["member", "friend", "stranger"];
const STAFF_AND_REVIEWER = ["staff", "reviewer"];
const SERVER_ONLY_COLLECTIONS = [
  "accountEmails",
  "counters",
  "images",
  "mailQueue",
  "rateLimits",
  "signInChallenges",
  "venueSecrets",
  "aFutureCollection"
];

// `readers` can get the document; `listers` can query its collection with no filter.
const ACCESS_ROWS = [
  { path: "users/member", readers: ["member"] },
  {
    path: "applications/first",
    fields: { userId: "applicant" },
    readers: ["applicant", "reviewer"],
    listers: ["reviewer"]
  },
  { path: "members/member", readers: ["member", "reviewer"], listers: ["reviewer"] },
  { path: "profileChanges/member", readers: ["member", "reviewer"], listers: ["reviewer"] },
  { path: "venues/lanterne", readers: STAFF_AND_REVIEWER, listers: ["reviewer"] },
  { path: "venues/lanterne/offers/late", readers: STAFF_AND_REVIEWER, listers: STAFF_AND_REVIEWER },
  { path: "venues/lanterne/staff/staff", readers: STAFF_AND_REVIEWER, listers: STAFF_AND_REVIEWER },
  { path: "venues/lanterne/refusedRedemptions/first", readers: ["staff"], listers: ["staff"] },
  { path: "venues/lanterne/dailyTotals/2027-01-15", readers: ["staff"], listers: ["staff"] },
  { path: "catalogVenues/lanterne", readers: MEMBERS, listers: MEMBERS },
  {
    path: "redemptions/first",
    fields: { memberUserId: "member", venueId: "lanterne" },
    readers: ["member", "staff"]
  },
  {
    path: "events/jura",
    fields: { venueId: "lanterne" },
    readers: [...MEMBERS, ...STAFF_AND_REVIEWER],
    listers: [...MEMBERS, "reviewer"]
  },
  {
    path: "events/jura/rsvps/member",
    readers: [...MEMBERS, "staff"],
    listers: [...MEMBERS, "staff"]
  },
  { path: "eventAttendances/member", readers: ["member"] },
  {
    path: "friendships/friend_member",
    fields: { memberUserIds: ["friend", "member"] },
    readers: ["member", "friend"]
  },
  {
    path: "blocks/member_stranger",
    fields: { blockerUserId: "member", blockedUserId: "stranger" },
    readers: ["member"]
  },
  {
    path: "partnerRequests/first",
    fields: { userId: "applicant" },
    readers: ["applicant", "reviewer"],
    listers: ["reviewer"]
  },
  {
    path: "memberReports/first",
    fields: { reporterUserId: "member" },
    readers: ["reviewer"],
    listers: ["reviewer"]
  },
  {
    path: "deletionRequests/first",
    fields: { userId: "deleted" },
    readers: ["reviewer"],
    listers: ["reviewer"]
  },
  { path: "auditEntries/first", readers: ["reviewer"], listers: ["reviewer"] },
  ...SERVER_ONLY_COLLECTIONS.map((name) => ({
    path: `${name}/member`,
    fields: { userId: "member" },
    readers: []
  }))
];

const seededRows = ACCESS_ROWS.filter(({ path }) => !path.startsWith("users/"));
const { listAllowedActors, close } = await createRulesEnvironment(
  Object.fromEntries(seededRows.map(({ path, fields = {} }) => [path, fields]))
);
after(close);

for (const { path, fields = {}, readers, listers = [] } of ACCESS_ROWS) {
  const collectionPath = path.slice(0, path.lastIndexOf("/"));

  test(`${path} is read by ${readers.join(", ") || "nobody"}`, async () => {
    assert.deepEqual(await listAllowedActors((client) => getDoc(doc(client, path))), readers);
  });

  test(`${collectionPath} is listed whole by ${listers.join(", ") || "nobody"}`, async () => {
    assert.deepEqual(
      await listAllowedActors((client) => getDocs(collection(client, collectionPath))),
      listers
    );
  });

  test(`no client creates a document in ${collectionPath}`, async () => {
    assert.deepEqual(
      await listAllowedActors((client) => setDoc(doc(client, `${path}-new`), fields)),
      []
    );
  });

  test(`no client updates ${path}`, async () => {
    assert.deepEqual(
      await listAllowedActors((client) => updateDoc(doc(client, path), { note: "x" })),
      []
    );
  });

  test(`no client deletes ${path}`, async () => {
    assert.deepEqual(await listAllowedActors((client) => deleteDoc(doc(client, path))), []);
  });
}
