import assert from "node:assert/strict";
import { test } from "node:test";
import { createMembersInBulk } from "@fyraften/dev/fixtures/bulkMemberFixtures.js";
import { assertRefusal } from "../tests/assertRefusal.js";
import { changeMember } from "../tests/changeMember.js";
import { createFriendScenario } from "../tests/createFriendScenario.js";
import { setDailyCount } from "../tests/setDailyCount.js";

const EXPECTED_NAMES_BY_QUERY = {
  soren: ["Søren Kjær"],
  soeren: ["Søren Kjær"],
  kjaer: ["Søren Kjær"],
  lukasz: ["Łukasz Żółć"],
  "holm fre": ["Freja Holm"],
  oneill: ["Anne-Marie O'Neill"],
  李明: ["李明"],
  123: ["Freja Holm"],
  "m-123": ["Freja Holm"],
  "M-000123": ["Freja Holm"],
  "?!": []
};

test("members are found as people type their names and numbers", async (t) => {
  const { backend, freja, jonas, searchNames } = await createFriendScenario(t);
  await createMembersInBulk(backend, ["Søren Kjær", "Łukasz Żółć", "Anne-Marie O'Neill", "李明"]);
  await backend.database.update(`members/${freja.userId}`, { memberNumber: "M-000123" });

  for (const [query, expectedNames] of Object.entries(EXPECTED_NAMES_BY_QUERY)) {
    assert.deepEqual(await searchNames(jonas, query), expectedNames, query);
  }
});

test("a result holds only the public profile", async (t) => {
  const { backend, freja, jonas } = await createFriendScenario(t);

  const { members } = await backend.call("searchMembers", jonas, { query: "freja" });

  assert.deepEqual(members, [
    { memberNumber: freja.memberNumber, fullName: "Freja Holm", jobRole: "waiter", photoUrl: null }
  ]);
});

test("a second word finds one member among 60 with the same surname", async (t) => {
  const { backend, jonas, searchNames } = await createFriendScenario(t);
  await createMembersInBulk(backend, [...Array(59).fill("Anna Hansen"), "Zara Hansen"]);

  assert.deepEqual(await searchNames(jonas, "hansen za"), ["Zara Hansen"]);
});

test("a search returns at most 10 members", async (t) => {
  const { backend, jonas, searchNames } = await createFriendScenario(t);
  await createMembersInBulk(backend, 12);

  assert.equal((await searchNames(jonas, "colleague")).length, 10);
});

test("a search among 40 matches reads only the 10 that it returns", async (t) => {
  const { backend, jonas, searchNames } = await createFriendScenario(t);
  await createMembersInBulk(backend, 40);
  const list = t.mock.method(backend.database, "list");

  await searchNames(jonas, "colleague");

  const pages = await Promise.all(list.mock.calls.map(({ result }) => result));
  assert.equal(pages.flat().length, 10);
});

test("the next match replaces a blocked one, also among equal names", async (t) => {
  const { backend, jonas } = await createFriendScenario(t);
  const members = await createMembersInBulk(backend, Array(11).fill("Anna Hansen"));
  const [blocked, ...others] = members.sort((a, b) => (a.userId < b.userId ? -1 : 1));
  await backend.call("blockMember", jonas, blocked);

  const result = await backend.call("searchMembers", jonas, { query: "anna" });

  assert.deepEqual(
    result.members.map(({ memberNumber }) => memberNumber),
    others.map(({ memberNumber }) => memberNumber)
  );
});

test("a single letter is refused", async (t) => {
  const { jonas, searchNames } = await createFriendScenario(t);

  await assertRefusal(searchNames(jonas, " f "), "invalid_input", { field: "query" });
});

test("a search leaves out the caller", async (t) => {
  const { jonas, searchNames } = await createFriendScenario(t);

  assert.deepEqual(await searchNames(jonas, "jonas"), []);
});

test("a suspended member is found by neither name nor number", async (t) => {
  const { backend, freja, jonas, searchNames } = await createFriendScenario(t);

  await changeMember(backend, freja, { status: "suspended" });

  assert.deepEqual(await searchNames(jonas, "freja"), []);
  assert.deepEqual(await searchNames(jonas, freja.memberNumber), []);
});

test("the 301st search of a day is refused", async (t) => {
  const { backend, jonas, searchNames } = await createFriendScenario(t);
  await setDailyCount(backend, { action: "memberSearch", userId: jonas.userId, count: 299 });

  await searchNames(jonas, "freja");

  await assertRefusal(searchNames(jonas, "freja"), "member_search_limit_reached");
});
