import { connectDemoBackend } from "../backend/connectDemoBackend.js";
import { runWithoutTriggers } from "../backend/runWithoutTriggers.js";
import { seedApplications } from "./seedApplications.js";
import { seedClub } from "./seedClub.js";
import { seedEvents } from "./seedEvents.js";
import { seedFriendships } from "./seedFriendships.js";
import { seedPartnerRequests } from "./seedPartnerRequests.js";
import { seedPeople } from "./seedPeople.js";
import { seedProfileChanges } from "./seedProfileChanges.js";
import { seedRedemptions } from "./seedRedemptions.js";
import { seedVenues } from "./seedVenues.js";

// Each step gets `{ backend, photoDirectory }` and whatever the earlier steps returned.
const SEED_STEPS = [
  seedPeople,
  seedApplications,
  seedVenues,
  seedRedemptions,
  seedEvents,
  seedFriendships,
  seedPartnerRequests,
  seedProfileChanges,
  seedClub
];

export async function loadDemoData({ photoDirectory }) {
  const backend = await connectDemoBackend();
  await runWithoutTriggers(async () => {
    const context = { backend, photoDirectory };
    for (const seedStep of SEED_STEPS) Object.assign(context, await seedStep(context));

    // The demo's history is invented, so the mail that it queued is never sent.
    await backend.firestore.recursiveDelete(backend.firestore.collection("mailQueue"));
  });
  await backend.close();
}
