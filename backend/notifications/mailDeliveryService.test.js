import assert from "node:assert/strict";
import test from "node:test";
import { DAY_MS, MINUTE_MS } from "@fyraften/domain";
import { createMailQueueRepository } from "../database/repositories/mailQueueRepository.js";
import { createTestBackend } from "../tests/createTestBackend.js";
import { deliverMail, sendPendingMail } from "./mailDeliveryService.js";
import { eraseMailData } from "./mailPersonalData.js";

const MESSAGE = { subject: "Subject", heading: "Heading", paragraphs: ["Paragraph"] };
const REFUSAL = Object.assign(new Error("recipient refused"), { isRecipientRefused: true });

/** Queues one mail to each of `userIds`. `smtp.beforeSend` can fail or delay a send. */
async function createQueue(t, userIds) {
  const smtp = { recipients: [], beforeSend() {} };
  const backend = createTestBackend(t, {
    errorReporter: { reportError() {} },
    mailSender: {
      async sendMail({ to }) {
        await smtp.beforeSend(to);
        smtp.recipients.push(to);
      }
    }
  });
  for (const id of userIds) {
    await createMailQueueRepository(backend.database).enqueueMail({
      recipient: { id, email: `${id}@example.com` },
      message: MESSAGE,
      now: backend.clock.getNow()
    });
  }
  const listQueue = () => backend.listDocuments("mailQueue");
  const runSweep = () => sendPendingMail({ ...backend, now: backend.clock.getNow() });
  return { backend, smtp, listQueue, runSweep, mailId: (await listQueue())[0].id };
}

test("a delivered mail leaves the queue", async (t) => {
  const { backend, smtp, listQueue, mailId } = await createQueue(t, ["anna"]);

  await deliverMail(backend, mailId);

  assert.deepEqual(smtp.recipients, ["anna@example.com"]);
  assert.deepEqual(await listQueue(), []);
});

test("a trigger that fires twice sends once", async (t) => {
  const { backend, smtp, mailId } = await createQueue(t, ["anna"]);

  await Promise.all([deliverMail(backend, mailId), deliverMail(backend, mailId)]);

  assert.equal(smtp.recipients.length, 1);
});

test("a sweep during the trigger's send does not send again", async (t) => {
  const { backend, smtp, runSweep, mailId } = await createQueue(t, ["anna"]);
  smtp.beforeSend = runSweep;

  await deliverMail(backend, mailId);

  assert.equal(smtp.recipients.length, 1);
});

test("every mail queued in an outage is sent once after it", async (t) => {
  const userIds = Array.from({ length: 17 }, (_, index) => `user${index}`);
  const { backend, smtp, runSweep, mailId } = await createQueue(t, userIds);
  smtp.beforeSend = () => Promise.reject(new Error("connection refused"));
  await deliverMail(backend, mailId);
  await runSweep();
  smtp.beforeSend = () => {};

  await runSweep();

  assert.deepEqual(smtp.recipients.sort(), userIds.map((id) => `${id}@example.com`).sort());
});

test("a mail whose sender crashed is sent when the lease has ended", async (t) => {
  const { backend, smtp, runSweep, mailId } = await createQueue(t, ["anna"]);
  const leaseEndsAt = new Date(backend.clock.getNow().getTime() + MINUTE_MS);
  await createMailQueueRepository(backend.database).leaseMail(mailId, leaseEndsAt);
  backend.clock.advance(MINUTE_MS);

  await runSweep();

  assert.deepEqual(smtp.recipients, ["anna@example.com"]);
});

test("refused recipients do not hold up the mail behind them", async (t) => {
  const refusedIds = Array.from({ length: 15 }, (_, index) => `user${index}`);
  const { smtp, runSweep } = await createQueue(t, [...refusedIds, "anna"]);
  smtp.beforeSend = (to) => to.startsWith("anna") || Promise.reject(REFUSAL);

  await runSweep();
  await runSweep();

  assert.deepEqual(smtp.recipients, ["anna@example.com"]);
});

test("a mail whose recipient is still refused after 7 days is dropped", async (t) => {
  const { backend, smtp, listQueue, runSweep } = await createQueue(t, ["anna"]);
  smtp.beforeSend = () => Promise.reject(REFUSAL);
  backend.clock.advance(7 * DAY_MS + MINUTE_MS);

  await runSweep();

  assert.deepEqual(await listQueue(), []);
});

test("erasing a person removes their queued mail only", async (t) => {
  const { backend, listQueue } = await createQueue(t, ["anna", "bo"]);

  await eraseMailData({ ...backend, userId: "anna" });

  assert.deepEqual(
    (await listQueue()).map(({ userId }) => userId),
    ["bo"]
  );
});
