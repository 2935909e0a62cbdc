import { randomUUID } from "node:crypto";
import { createMember, createReviewer } from "@fyraften/dev/fixtures/accountFixtures.js";
import { createApplicant } from "@fyraften/dev/fixtures/applicationFixtures.js";
import { createEvent } from "@fyraften/dev/fixtures/eventFixtures.js";
import {
  createFriendRequest,
  createFriendship
} from "@fyraften/dev/fixtures/friendshipFixtures.js";
import { uploadTestImage } from "@fyraften/dev/fixtures/imageFixtures.js";
import { createOffer } from "@fyraften/dev/fixtures/offerFixtures.js";
import { redeemOffer } from "@fyraften/dev/fixtures/redemptionFixtures.js";
import { createPartnerRequest, createVenue } from "@fyraften/dev/fixtures/venueFixtures.js";
import { assertRefusal } from "./assertRefusal.js";

const FULL_NAME = "Zerlina Quistgaard";

/**
 * Returns a `member` who has used every feature, the `identifiers` that must go with her account,
 * and the other parties. A feature that stores personal data belongs here.
 */
export async function createMemberWithEverything(backend) {
  const reviewer = await createReviewer(backend);
  const member = await applyTwice(backend, reviewer);
  const venue = await createVenue(backend);
  const others = [];
  for (let index = 0; index < 4; index += 1) others.push(await createMember(backend));

  await addFriendData(backend, member, others);
  await addRedemptionData(backend, member, venue);
  const fullEvent = await createEvent(backend, venue, {
    capacity: 1,
    guests: [member],
    waiting: [others[0]]
  });
  await createEvent(backend, venue, { capacity: 1, guests: [others[0]], waiting: [member] });
  await backend.database.set(`preferences/${member.userId}`, {
    favouriteVenueIds: [venue.venueId]
  });
  const ownVenue = await addStaffData(backend, { member, venue, reviewer });
  const pendingPhotoUrl = await addAccountData(backend, member);

  const imageIds = [member.photoUrl, member.proofUrl, pendingPhotoUrl].map((url) =>
    url.split("/").at(-1)
  );
  const identifiers = ["Zerlina", "Quistgaard", member.email, member.memberNumber, ...imageIds];
  return { member, identifiers, reviewer, venue, ownVenue, fullEvent, waitingMember: others[0] };
}

async function applyTwice(backend, reviewer) {
  const account = await createApplicant(backend, { fullName: FULL_NAME });
  await backend.call("rejectApplication", reviewer, { ...account, note: `Blurry, ${FULL_NAME}.` });
  const applicant = await createApplicant(backend, { account, fullName: FULL_NAME });
  const { memberNumber } = await backend.call("approveApplication", reviewer, applicant);

  const memberUserId = applicant.userId;
  await backend.call("suspendMember", reviewer, {
    memberUserId,
    note: `${FULL_NAME} lent her card.`
  });
  await backend.call("reinstateMember", reviewer, { memberUserId });
  return { ...applicant, memberNumber };
}

async function addFriendData(backend, member, [friend, requester, blocked, blocker]) {
  await createFriendship(backend, member, friend);
  await createFriendRequest(backend, requester, member);
  await backend.call("searchMembers", member, { query: "test" });
  await backend.call("reportMember", member, { memberNumber: blocked.memberNumber, note: "Rude." });
  await backend.call("reportMember", blocker, {
    memberNumber: member.memberNumber,
    note: FULL_NAME
  });
  await backend.call("blockMember", member, blocked);
  await backend.call("blockMember", blocker, member);
}

async function addRedemptionData(backend, member, venue) {
  const clientId = randomUUID();
  await redeemOffer(backend, { member, venue, offer: await createOffer(backend, venue), clientId });
  const snapshot = await backend.firestore.doc(`redemptions/${clientId}`).get();
  await backend.functions.shareRedemptionVisit.run({ data: snapshot });

  const offer = await createOffer(backend, venue);
  await assertRefusal(
    redeemOffer(backend, { member, venue, offer, pin: "0042", queueDurationMs: 1000 }),
    "pin_incorrect"
  );
}

async function addStaffData(backend, { member, venue, reviewer }) {
  await backend.call("inviteStaff", reviewer, { venueId: venue.venueId, email: member.email });
  const request = await createPartnerRequest(backend, {
    requester: member,
    contactName: FULL_NAME
  });
  const { venueId } = await backend.call("approvePartnerRequest", reviewer, request);
  const photoUrl = await uploadTestImage(backend, member, { purpose: "venue_photo", venueId });
  await backend.call("setVenuePhoto", member, { venueId, photoUrl });

  await backend.call("addReviewer", reviewer, { email: member.email });
  await backend.call("approveApplication", member, await createApplicant(backend));
  await backend.call("createVenue", reviewer, { ...request, managerEmail: member.email });
  return { venueId };
}

async function addAccountData(backend, member) {
  await backend.call("requestSignInCode", null, { email: member.email });
  await backend.call("requestEmailChange", member, { email: `zerlina.${member.email}` });
  const photoUrl = await uploadTestImage(backend, member, { purpose: "member_photo" });
  await backend.call("submitProfileChange", member, {
    ...member,
    fullName: "Zerlina Q. Berg",
    photoUrl
  });
  return photoUrl;
}
