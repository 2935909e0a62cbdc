import { createReviewer } from "@fyraften/dev/fixtures/accountFixtures.js";
import { createRedeemableOffer, redeemOffer } from "@fyraften/dev/fixtures/redemptionFixtures.js";
import { createTestBackend } from "./createTestBackend.js";

export const WRONG_PIN = "0000";

/** Returns a backend with one member, venue and offer. `options` go to createRedeemableOffer. */
export async function createRedemptionScenario(testContext, options) {
  const backend = createTestBackend(testContext);
  const { member, venue, offer } = await createRedeemableOffer(backend, options);

  return {
    backend,
    member,
    venue,
    offer,
    confirmOffer: (overrides) => redeemOffer(backend, { member, venue, offer, ...overrides }),
    listRows: () => backend.listDocuments("redemptions"),
    listRefusals: () => backend.listDocuments(`venues/${venue.venueId}/refusedRedemptions`),
    getCard: () => backend.database.get(`members/${member.userId}`),
    async suspendMember() {
      const input = { memberUserId: member.userId, note: "Lent the card to a friend." };
      await backend.call("suspendMember", await createReviewer(backend), input);
    }
  };
}
