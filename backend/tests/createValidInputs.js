import { randomUUID } from "node:crypto";
import {
  changeAccess,
  createMember,
  createUniqueEmail
} from "@fyraften/dev/fixtures/accountFixtures.js";
import { createApplicant } from "@fyraften/dev/fixtures/applicationFixtures.js";
import { buildEventFields, createEvent } from "@fyraften/dev/fixtures/eventFixtures.js";
import { createFriendRequest } from "@fyraften/dev/fixtures/friendshipFixtures.js";
import { createTestJpeg } from "@fyraften/dev/fixtures/imageFixtures.js";
import { createOffer } from "@fyraften/dev/fixtures/offerFixtures.js";
import { createPartnerRequest, createVenue } from "@fyraften/dev/fixtures/venueFixtures.js";
import * as v from "valibot";
import { CALLABLE_DEFINITIONS } from "../callables/callableDefinitions.js";

/**
 * Returns a `caller` who holds every role, and `inputs`: for each callable, an input that passes
 * its schema and names real documents.
 */
export async function createValidInputs(backend) {
  const caller = await createMember(backend);
  const otherMember = await createMember(backend);
  const venue = await createVenue(backend, { staff: caller });
  await changeAccess(backend, caller, { isReviewer: true });

  const values = {
    ...(await createEvent(backend, venue)),
    ...(await createApplicant(backend)),
    ...(await createPartnerRequest(backend)),
    ...(await createOffer(backend, venue)),
    ...venue,
    base64: await createTestJpeg(backend),
    challengeId: randomUUID(),
    changeId: "change",
    clientId: randomUUID(),
    code: "012345",
    email: createUniqueEmail(),
    friendshipId: await createFriendRequest(backend, otherMember, caller),
    fromDate: "2027-01-15",
    toDate: "2027-01-16",
    isAccepted: true,
    isAttending: true,
    isClosed: false,
    managerEmail: createUniqueEmail(),
    memberNumber: otherMember.memberNumber,
    memberUserId: otherMember.userId,
    note: "A note.",
    purpose: "proof",
    query: "test",
    queueDurationMs: 1000,
    redactions: [{ x: 0, y: 0, width: 0.5, height: 0.5 }],
    reportId: "report",
    reviewerUserId: otherMember.userId,
    shareVisits: true,
    staffUserId: otherMember.userId
  };
  const overrides = {
    recordRedemption: { memberUserId: caller.userId },
    saveEvent: buildEventFields(backend)
  };

  const inputs = Object.fromEntries(
    Object.entries(CALLABLE_DEFINITIONS).map(([name, { schema }]) => {
      const { output, issues } = v.safeParse(schema, { ...values, ...overrides[name] });
      if (issues) throw new Error(`no valid input for ${name}: ${v.summarize(issues)}`);
      return [name, output];
    })
  );
  return { caller: await backend.captureClaims(caller), inputs };
}
