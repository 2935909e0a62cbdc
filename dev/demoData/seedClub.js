import { addReviewer } from "@fyraften/backend/club/reviewerService.js";
import { suspendMember } from "@fyraften/backend/members/suspensionService.js";
import { DAY_MS } from "@fyraften/domain";
import { createMemberReport } from "../fixtures/memberReportFixtures.js";
import { createMemberWithPhoto } from "../fixtures/profileFixtures.js";
import { TEST_LOGINS } from "../testLogins.js";
import { drawPortrait } from "./drawPortrait.js";

export async function seedClub({ backend, reviewer, members }) {
  const getPastInstant = (dayCount) => new Date(backend.clock.getNow() - dayCount * DAY_MS);

  await addReviewer({
    ...backend,
    caller: reviewer,
    input: { email: members.at(-1).email },
    now: getPastInstant(12)
  });

  const suspendedMember = await createMemberWithPhoto(backend, {
    buffer: await drawPortrait("Kasper Brandt"),
    email: TEST_LOGINS.suspended.email,
    fullName: "Kasper Brandt",
    jobRole: "waiter",
    workplace: "Hotel Havnelys",
    now: getPastInstant(90)
  });
  await suspendMember({
    ...backend,
    caller: reviewer,
    input: {
      memberUserId: suspendedMember.userId,
      note: "Two venues saw someone else use your card. Write to us and we'll sort it out."
    },
    now: getPastInstant(4)
  });

  await createMemberReport(backend, {
    reporter: members.at(-2),
    reported: members.at(-3),
    note: "Keeps sending me friend requests after I said no.",
    now: getPastInstant(2)
  });
  await createMemberReport(backend, {
    reporter: members.at(-4),
    reported: members.at(-5),
    note: "Left the trade last summer, as far as I know.",
    now: getPastInstant(1)
  });
}
