import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { getMemberQueryToken, getMemberSearchTokens } from "./memberSearchTokens.js";

const wordsArbitrary = fc.array(fc.stringMatching(/^[a-zæøå]{1,16}$/), {
  minLength: 1,
  maxLength: 6
});

test("prefixes of a name's words, in any order, give a token that the name stores", () => {
  const caseArbitrary = wordsArbitrary.chain((words) =>
    fc.tuple(
      fc.constant(words),
      fc.shuffledSubarray(words, { minLength: 1 }),
      fc.integer({ min: 1, max: 16 })
    )
  );

  fc.assert(
    fc.property(caseArbitrary, ([words, queryWords, prefixLength]) => {
      const query = queryWords.map((word) => word.slice(0, prefixLength)).join(" ");
      assert.ok(getMemberSearchTokens(words.join(" ")).includes(getMemberQueryToken(query)));
    }),
    { seed: 6 }
  );
});

test("a two-word query's token excludes a member who matches only one word", () => {
  assert.ok(!getMemberSearchTokens("Anna Hansen").includes(getMemberQueryToken("hansen za")));
});
