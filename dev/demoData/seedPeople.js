import { createMember, createReviewer } from "../fixtures/accountFixtures.js";
import { TEST_LOGINS } from "../testLogins.js";

export async function seedPeople({ backend }) {
  const reviewer = await createReviewer(backend, { email: TEST_LOGINS.reviewer.email });
  const freja = await createMember(backend, {
    email: TEST_LOGINS.member.email,
    fullName: "Freja Holm"
  });
  return { reviewer, members: [freja] };
}
