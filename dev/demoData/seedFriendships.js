import { isOfferLive } from "@fyraften/domain";
import { createFriendRequest, createFriendship } from "../fixtures/friendshipFixtures.js";
import { addPastRedemptions } from "../fixtures/reportFixtures.js";

export async function seedFriendships({ backend, members, venues }) {
  const [freja, jonas, mette, soren, ...others] = members;
  await addLatestVisits(backend, [others[1], others[9], jonas], venues);

  for (const friend of [jonas, mette, ...others.slice(0, 10)]) {
    await createFriendship(backend, freja, friend);
  }
  for (const friend of [soren, ...others.slice(0, 3)]) {
    await createFriendship(backend, jonas, friend);
  }
  await createFriendRequest(backend, soren, freja);
  await createFriendRequest(backend, freja, others[10]);
}

// Most demo redemptions are at the first venues, whose dashboards have logins. These vary the feed.
function addLatestVisits(backend, friends, venues) {
  const redeemedAt = backend.clock.getNow();
  const liveChoices = venues.slice(3).flatMap((venue) => {
    const offer = venue.offers.find((item) =>
      isOfferLive(item, { ...venue, active: true }, redeemedAt)
    );
    return offer ? [{ venue, offer }] : [];
  });
  const visits = liveChoices
    .slice(0, friends.length)
    .map((choice, index) => ({ ...choice, member: friends[index], redeemedAt, isOffline: false }));
  return addPastRedemptions(backend, visits);
}
