import assert from "node:assert/strict";
import test from "node:test";
import { buildSignInMessage } from "../auth/authMessages.js";
import { renderMail } from "./renderMail.js";

const CONTACT_EMAIL = "hello@example.com";

function renderMessage(fields) {
  return renderMail(
    { subject: "Subject", heading: "Heading", paragraphs: [], ...fields },
    CONTACT_EMAIL
  );
}

test("markup in any field stays text in the HTML part", () => {
  const markup = "<b>bold</b>";

  const { html } = renderMessage({
    subject: markup,
    heading: markup,
    paragraphs: [markup],
    quote: markup
  });

  assert.doesNotMatch(html, /<b>/);
  assert.equal(html.match(/&lt;b&gt;bold&lt;\/b&gt;/g).length, 4);
});

test("a note keeps its line breaks in both parts", () => {
  const { text, html } = renderMessage({ quote: "Too dark.\r\nTry <b>again</b>." });

  assert.match(text, /^> Too dark\.\n> Try <b>again<\/b>\.$/m);
  assert.match(html, /Too dark\.<br>Try/);
});

test("a line break in the subject becomes a space", () => {
  const { subject } = renderMessage({ subject: "Tasting\r\nBcc: other@example.com" });

  assert.equal(subject, "Tasting Bcc: other@example.com");
});

test("the text part holds the six digits unbroken, on a line of their own", () => {
  const { text } = renderMail(buildSignInMessage("012345"), CONTACT_EMAIL);

  assert.match(text, /^012345$/m);
});
