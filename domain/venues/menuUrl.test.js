import assert from "node:assert/strict";
import test from "node:test";
import fc from "fast-check";
import * as v from "valibot";
import { menuUrlSchema } from "./menuUrl.js";

const ACCEPTED_LINKS = [
  ["barlanterne.example/menu", "https://barlanterne.example/menu"],
  ["  www.BarLanterne.example/Menu ", "https://www.barlanterne.example/Menu"],
  ["HTTP://barlanterne.example", "http://barlanterne.example"],
  ["//barlanterne.example/menu", "https://barlanterne.example/menu"],
  [
    "barlanterne.example:8443/menu?lang=da#vin",
    "https://barlanterne.example:8443/menu?lang=da#vin"
  ],
  ["smørrebrød.example/øl", "https://smørrebrød.example/øl"],
  ["barlanterne.example/Vinkort 2027.pdf", "https://barlanterne.example/Vinkort%202027.pdf"],
  ["social.example/@barlanterne", "https://social.example/@barlanterne"],
  ["  ", null],
  [null, null],
  [undefined, null]
];

const REFUSED_LINKS = [
  "javascript:alert(1)",
  "JavaScript://barlanterne.example/%0Aalert(1)",
  "data:text/html,menu",
  "file:///menu.pdf",
  "ftp://barlanterne.example",
  "mailto:hello@barlanterne.example",
  "tel:12345678",
  "hello@barlanterne.example",
  "https://bank.example@barlanterne.example",
  "https://",
  "menu",
  "ask the waiter",
  "barlanterne.example/a\nb",
  `barlanterne.example/${"a".repeat(500)}`
];

for (const [text, expectedUrl] of ACCEPTED_LINKS) {
  test(`the menu link ${JSON.stringify(text)} is saved as ${expectedUrl}`, () => {
    assert.equal(v.parse(menuUrlSchema, text), expectedUrl);
  });
}

for (const text of REFUSED_LINKS) {
  test(`the menu link ${JSON.stringify(text.slice(0, 50))} is refused`, () => {
    assert.equal(v.is(menuUrlSchema, text), false);
  });
}

test("a saved menu link is an http or https URL that the schema leaves unchanged", () => {
  const link = fc
    .tuple(fc.constantFrom("", "http://", "HTTPS://", "//", "ftp://"), fc.domain(), fc.string())
    .map(([scheme, host, path]) => `${scheme}${host}/${path}`)
    .filter((text) => v.is(menuUrlSchema, text));

  fc.assert(
    fc.property(link, (text) => {
      const url = v.parse(menuUrlSchema, text);
      assert.match(url, /^https?:\/\/\S+$/);
      assert.equal(v.parse(menuUrlSchema, url), url);
    }),
    { seed: 4 }
  );
});
