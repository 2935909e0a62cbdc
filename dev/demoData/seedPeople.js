import { findOrCreateAccount } from "@fyraften/backend/auth/accountService.js";
import { createMemberRepository } from "@fyraften/backend/database/repositories/memberRepository.js";
import { DAY_MS, formatMemberNumber } from "@fyraften/domain";
import { changeAccess, createReviewer } from "../fixtures/accountFixtures.js";
import { reserveCounterValues } from "../fixtures/counterFixtures.js";
import { uploadAttachedImage } from "../fixtures/imageFixtures.js";
import { TEST_LOGINS } from "../testLogins.js";
import { DEMO_MEMBERS } from "./demoMembers.js";
import { drawPortrait } from "./drawPortrait.js";

const MEMBER_LOGINS = [TEST_LOGINS.member, TEST_LOGINS.friend, TEST_LOGINS.manager];
const CLUB_AGE_MS = 317 * DAY_MS;
const APPROVAL_INTERVAL_MS = 8 * DAY_MS;

export async function seedPeople({ backend }) {
  const [reviewer, ...members] = await Promise.all([
    createReviewer(backend, { email: TEST_LOGINS.reviewer.email }),
    ...DEMO_MEMBERS.map((person, index) => seedMember(backend, person, index))
  ]);
  await reserveCounterValues(backend, "memberNumber", members.length);
  return { reviewer, members };
}

// The member number comes from `index`, so that parallel members never contend for the counter.
async function seedMember(backend, { traits, ...person }, index) {
  const { database, clock } = backend;
  const now = new Date(clock.getNow().getTime() - CLUB_AGE_MS + index * APPROVAL_INTERVAL_MS);
  const email = MEMBER_LOGINS[index]?.email ?? `member${index + 1}@fyraften.test`;
  const userId = await findOrCreateAccount({ database, email, now });
  await changeAccess(backend, { userId }, { memberStatus: "active" });

  const buffer = await drawPortrait(person.fullName, traits);
  const photoUrl = await uploadAttachedImage(
    backend,
    { userId },
    { purpose: "member_photo", buffer }
  );
  const card = { ...person, userId, photoUrl, memberNumber: formatMemberNumber(index + 1) };
  await createMemberRepository(database).createMember({ ...card, now });
  return { ...card, email };
}
