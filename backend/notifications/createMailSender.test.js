import assert from "node:assert/strict";
import { once } from "node:events";
import { text as readText } from "node:stream/consumers";
import test from "node:test";
import { SMTPServer } from "smtp-server";
import { createMailSender } from "./createMailSender.js";

const MESSAGE = { to: "anna@example.com", subject: "Hello", text: "Plain", html: "<p>Rich</p>" };

async function startSmtpServer(t, options) {
  const rawMessages = [];
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 1,
    async onData(stream, session, callback) {
      rawMessages.push(await readText(stream));
      callback();
    },
    ...options
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  t.after(() => new Promise((resolve) => server.close(resolve)));

  const smtpUrl = `smtp://127.0.0.1:${server.server.address().port}`;
  return { rawMessages, ...createMailSender(() => ({ smtpUrl, from: "hello@example.com" })) };
}

test("a mail has a text part and an HTML part", async (t) => {
  const { sendMail, rawMessages } = await startSmtpServer(t);

  await sendMail(MESSAGE);

  assert.deepEqual(rawMessages[0].match(/text\/\w+/g), ["text/plain", "text/html"]);
});

test("a line break in the subject adds no header", async (t) => {
  const { sendMail, rawMessages } = await startSmtpServer(t);

  await sendMail({ ...MESSAGE, subject: "Hello\r\nX-Injected: yes" });

  assert.doesNotMatch(rawMessages[0], /^X-Injected/m);
});

test("a refused recipient is reported without the address", async (t) => {
  const { sendMail } = await startSmtpServer(t, {
    onRcptTo: ({ address }, session, callback) =>
      callback(Object.assign(new Error(`${address} is unknown`), { responseCode: 550 }))
  });

  await assert.rejects(sendMail(MESSAGE), {
    isRecipientRefused: true,
    message: "SMTP RCPT TO failed with code EENVELOPE, responseCode 550"
  });
});

test("15 concurrent mails share 3 connections", async (t) => {
  const onConnect = t.mock.fn((session, callback) => callback());
  const { sendMail, rawMessages } = await startSmtpServer(t, { onConnect });

  await Promise.all(Array.from({ length: 15 }, () => sendMail(MESSAGE)));

  assert.deepEqual([rawMessages.length, onConnect.mock.callCount()], [15, 3]);
});

test("a refused recipient does not fail the mails that share its connections", async (t) => {
  const { sendMail, rawMessages } = await startSmtpServer(t, {
    onRcptTo: ({ address }, session, callback) =>
      callback(address === MESSAGE.to ? null : new Error("unknown recipient"))
  });
  const recipients = ["unknown@example.com", ...Array(5).fill(MESSAGE.to)];

  await Promise.allSettled(recipients.map((to) => sendMail({ ...MESSAGE, to })));

  assert.equal(rawMessages.length, 5);
});

test("a mail is sent after the pool of an earlier one has closed", async (t) => {
  const { sendMail, rawMessages } = await startSmtpServer(t);
  await sendMail(MESSAGE);

  await sendMail(MESSAGE);

  assert.equal(rawMessages.length, 2);
});

test("every waiting mail fails while the server refuses connections", async (t) => {
  const { sendMail } = await startSmtpServer(t, {
    onConnect: (session, callback) => callback(new Error("service unavailable"))
  });

  const results = await Promise.allSettled(Array.from({ length: 5 }, () => sendMail(MESSAGE)));

  assert.deepEqual(
    results.map(({ reason }) => reason.isRecipientRefused),
    Array(5).fill(false)
  );
});

test("a mail that waits for a connection fails after timeoutMs", async (t) => {
  const { sendMail } = await startSmtpServer(t, { onConnect() {} });

  const sends = Array.from({ length: 4 }, () => sendMail(MESSAGE, { timeoutMs: 50 }));

  await Promise.all(sends.map((send) => assert.rejects(send, /ABORT/)));
});
