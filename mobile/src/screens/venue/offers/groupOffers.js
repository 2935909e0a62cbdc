import { hasOfferEnded } from "@fyraften/domain";

const GROUP_TITLES = { published: "Published", paused: "Paused", draft: "Drafts", ended: "Ended" };

/** Returns list items: each group's `{ id, title, offerCount }`, then its `{ id, offer }` items. */
export function groupOffers(offers, venue, now) {
  const getGroupName = (offer) =>
    offer.status !== "draft" && hasOfferEnded(offer, venue, now) ? "ended" : offer.status;

  return Object.entries(GROUP_TITLES).flatMap(([groupName, title]) => {
    const matchingOffers = offers.filter((offer) => getGroupName(offer) === groupName);
    if (matchingOffers.length === 0) return [];
    return [
      { id: `group:${groupName}`, title, offerCount: matchingOffers.length },
      ...matchingOffers.map((offer) => ({ id: offer.id, offer }))
    ];
  });
}
