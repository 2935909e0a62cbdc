import assert from "node:assert/strict";
import { test } from "node:test";
import { createAccount } from "@fyraften/dev/fixtures/accountFixtures.js";
import { assertRefusal } from "../tests/assertRefusal.js";
import { createMemberWithEverything } from "../tests/createMemberWithEverything.js";
import { createTestBackend } from "../tests/createTestBackend.js";
import { setDailyCount } from "../tests/setDailyCount.js";

test("the export of a member who has one of everything", async (t) => {
  const backend = createTestBackend(t);
  const { member, reviewer, waitingMember } = await createMemberWithEverything(backend);

  const { json } = await backend.call("exportPersonalData", member);

  await t.test("holds her card", () => {
    assert.equal(JSON.parse(json).card.memberNumber, member.memberNumber);
  });

  await t.test("has no empty section", () => {
    const emptySections = Object.entries(JSON.parse(json)).filter(
      ([, value]) => value === null || value.length === 0
    );
    assert.deepEqual(emptySections, []);
  });

  await t.test("holds no other person's address or uid", () => {
    const otherIdentifiers = [reviewer, waitingMember].flatMap(({ email, userId }) => [
      email,
      userId
    ]);
    assert.deepEqual(
      otherIdentifiers.filter((text) => json.includes(text)),
      []
    );
  });
});

test("a person who has not applied can export her account", async (t) => {
  const backend = createTestBackend(t);
  const account = await createAccount(backend);

  const { json } = await backend.call("exportPersonalData", account);

  assert.equal(JSON.parse(json).account.email, account.email);
});

test("the eleventh export in a day is refused", async (t) => {
  const backend = createTestBackend(t);
  const account = await createAccount(backend);
  await setDailyCount(backend, { action: "dataExport", userId: account.userId, count: 9 });
  await backend.call("exportPersonalData", account);

  await assertRefusal(backend.call("exportPersonalData", account), "data_export_limit");
});
