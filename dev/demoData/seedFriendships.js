import { createFriendRequest, createFriendship } from "../fixtures/friendshipFixtures.js";

export async function seedFriendships({ backend, members }) {
  const [freja, jonas, mette, soren, ...others] = members;

  for (const friend of [jonas, mette, ...others.slice(0, 10)]) {
    await createFriendship(backend, freja, friend);
  }
  for (const friend of [soren, ...others.slice(0, 3)]) {
    await createFriendship(backend, jonas, friend);
  }
  await createFriendRequest(backend, soren, freja);
  await createFriendRequest(backend, freja, others[10]);
}
