import assert from "node:assert/strict";
import test from "node:test";
import { createReviewer } from "@fyraften/dev/fixtures/accountFixtures.js";
import { createPartnerRequest } from "@fyraften/dev/fixtures/venueFixtures.js";
import { MAX_DAILY_PARTNER_REQUEST_COUNT } from "@fyraften/domain";
import { assertRefusal } from "../tests/assertRefusal.js";
import { createTestBackend } from "../tests/createTestBackend.js";
import { listQueuedMail } from "../tests/listQueuedMail.js";

async function createRequestScenario(t) {
  const backend = createTestBackend(t);
  const reviewer = await createReviewer(backend);
  const { requestId, requester } = await createPartnerRequest(backend, { name: "Morgenfrue" });
  return {
    backend,
    reviewer,
    requester,
    approveRequest: () => backend.call("approvePartnerRequest", reviewer, { requestId }),
    declineRequest: (note = "We could not find it.") =>
      backend.call("declinePartnerRequest", reviewer, { requestId, note })
  };
}

test("reviewers are told about a new request", async (t) => {
  const { backend, reviewer } = await createRequestScenario(t);

  const [mail] = await listQueuedMail(backend, reviewer);

  assert.equal(mail.subject, "New partner request: Morgenfrue");
});

test("a second request is refused while one is pending", async (t) => {
  const { backend, requester } = await createRequestScenario(t);

  await assertRefusal(createPartnerRequest(backend, { requester }), "partner_request_pending");
});

test("approval makes the requester staff of the venue that she described", async (t) => {
  const { backend, requester, approveRequest } = await createRequestScenario(t);

  await approveRequest();

  const { claims } = await backend.captureClaims(requester);
  assert.equal((await backend.database.get(`venues/${claims.venueIds[0]}`)).name, "Morgenfrue");
});

test("a decided request cannot be decided again", async (t) => {
  const { approveRequest, declineRequest } = await createRequestScenario(t);
  await approveRequest();

  await assertRefusal(approveRequest(), "already_decided");
  await assertRefusal(declineRequest(), "already_decided");
});

test("a reviewer cannot decide her own request", async (t) => {
  const { backend, reviewer } = await createRequestScenario(t);
  const { requestId } = await createPartnerRequest(backend, { requester: reviewer });

  for (const name of ["approvePartnerRequest", "declinePartnerRequest"]) {
    await assertRefusal(
      backend.call(name, reviewer, { requestId, note: "No." }),
      "self_review_forbidden"
    );
  }
});

test("a declined requester gets the reviewer's note by mail", async (t) => {
  const { backend, requester, declineRequest } = await createRequestScenario(t);

  await declineRequest("Send us your <b>CVR</b> number.");

  const mail = await listQueuedMail(backend, requester);
  assert.ok(mail.some(({ quote }) => quote === "Send us your <b>CVR</b> number."));
});

test("an account can send only a few requests a day", async (t) => {
  const { backend, reviewer, requester, declineRequest } = await createRequestScenario(t);
  await declineRequest();
  for (let count = 1; count < MAX_DAILY_PARTNER_REQUEST_COUNT; count += 1) {
    const { requestId } = await createPartnerRequest(backend, { requester });
    await backend.call("declinePartnerRequest", reviewer, { requestId, note: "No." });
  }

  await assertRefusal(
    createPartnerRequest(backend, { requester }),
    "partner_request_limit_reached"
  );
});
