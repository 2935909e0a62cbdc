import assert from "node:assert/strict";
import { test } from "node:test";
import { getRedemptionReference } from "@fyraften/domain";
import fc from "fast-check";
import { formatRedemptionsCsv } from "./formatRedemptionsCsv.js";

const CLIENT_ID = "3f0c8a52-6f1e-4c0b-9a55-0d1c2b3a4e5f";
// One RFC 4180 field: quoted with doubled quotes, or free of quotes, delimiters and line breaks.
const ROW_PATTERN = /^[^;]+;[^;]+;(?:"((?:[^"]|"")*)"|([^";\r\n]*))(?:;[^;]*){4}\r\n$/;

function buildRedemption(fields) {
  return {
    id: CLIENT_ID,
    redeemedAt: new Date("2027-01-15T23:30Z"),
    offerTitle: "Late shift cocktails",
    memberNumber: "M-000123",
    estSavingDkk: 75,
    isOffline: false,
    ...fields
  };
}

async function formatRow(fields) {
  const csv = await formatRedemptionsCsv([buildRedemption(fields)]);
  return csv.slice(csv.indexOf("\r\n") + 2);
}

async function readTitleCell(offerTitle) {
  const [, quotedText, plainText] = ROW_PATTERN.exec(await formatRow({ offerTitle }));
  return plainText ?? quotedText.replaceAll('""', '"');
}

test("the file is a byte order mark, a header and CRLF rows that Danish Excel reads", async () => {
  const csv = await formatRedemptionsCsv([
    buildRedemption({ offerTitle: "Øl; 2 for 1", estSavingDkk: 49.5, isOffline: true })
  ]);

  assert.equal(
    csv,
    "\ufeffDate;Time;Offer;Member number;Estimated saving (DKK);Reference;Offline\r\n" +
      `2027-01-16;00:30;"Øl; 2 for 1";M-000123;49,50;${getRedemptionReference(CLIENT_ID)};Yes\r\n`
  );
});

test("a saving in the thousands has no grouping separator", async () => {
  assert.match(await formatRow({ estSavingDkk: 1250 }), /;1250,00;/);
});

test("a deleted member's row has an empty member number", async () => {
  assert.match(await formatRow({ memberNumber: null }), /cocktails;;75,00;/);
});

const FORMULA_TITLES = ["-20% på vin", "=1+1", "+1 guest", "@home", "＝1+1", "-20%"];
const NUMERIC_TITLES = ["2-1", "2/1", "50%", "100 kr", "20:00", "007", "1e3"];

for (const title of [...FORMULA_TITLES, ...NUMERIC_TITLES]) {
  test(`the title "${title}" stays text in a spreadsheet`, async () => {
    assert.equal(await readTitleCell(title), `'${title}`);
  });
}

test("a title that only starts with a digit is left as typed", async () => {
  assert.equal(await readTitleCell("2 for 1"), "2 for 1");
});

test("any title fills one cell, complete, and never starts a formula", async () => {
  const titleArbitrary = fc.string({ unit: fc.constantFrom(...'aØ1 ;,"=+-@%🍷'), minLength: 1 });
  await fc.assert(
    fc.asyncProperty(titleArbitrary, async (title) => {
      const cell = await readTitleCell(title);

      assert.equal(cell.replace(/^'/, ""), title);
      assert.doesNotMatch(cell, /^[=+@-]/);
    }),
    { seed: 4180, numRuns: 1000 }
  );
});
