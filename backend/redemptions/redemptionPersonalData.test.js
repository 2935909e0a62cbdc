import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY_MS } from "@fyraften/domain";
import { createRedemptionScenario, WRONG_PIN } from "../tests/createRedemptionScenario.js";
import { eraseRedemptionData, exportRedemptionData } from "./redemptionPersonalData.js";

async function createRowAndRefusal(t) {
  const context = await createRedemptionScenario(t);
  await context.confirmOffer();
  await assert.rejects(context.confirmOffer({ pin: WRONG_PIN, queueDurationMs: DAY_MS }));
  return context;
}

test("the export lists the member's recorded and refused uses", async (t) => {
  const { backend, member, venue } = await createRowAndRefusal(t);

  const { redemptions, refusedRedemptions } = await exportRedemptionData({ ...backend, ...member });

  assert.deepEqual(
    redemptions.map((row) => [row.venueName, row.estSavingDkk]),
    [[venue.name, 80]]
  );
  assert.deepEqual(
    refusedRedemptions.map((row) => row.reason),
    ["pin_incorrect"]
  );
});

test("erasure keeps the venue's rows without the member", async (t) => {
  const { backend, member, listRows, listRefusals } = await createRowAndRefusal(t);

  await eraseRedemptionData({ ...backend, ...member });

  const rows = [...(await listRows()), ...(await listRefusals())];
  assert.deepEqual(
    rows.map((row) => [row.memberUserId, row.memberNumber]),
    [
      [null, null],
      [null, null]
    ]
  );
});

test("erasure deletes the member's ledger", async (t) => {
  const { backend, member } = await createRowAndRefusal(t);

  await eraseRedemptionData({ ...backend, ...member });

  assert.deepEqual(await backend.listDocuments("redemptionLedgers"), []);
});

test("a second erasure changes nothing", async (t) => {
  const { backend, member, listRows, listRefusals } = await createRowAndRefusal(t);
  await eraseRedemptionData({ ...backend, ...member });
  const expected = [await listRows(), await listRefusals()];

  await eraseRedemptionData({ ...backend, ...member });

  assert.deepEqual([await listRows(), await listRefusals()], expected);
  assert.deepEqual(await backend.listDocuments("redemptionLedgers"), []);
});
