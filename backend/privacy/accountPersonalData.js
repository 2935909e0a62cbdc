import { idSchema } from "@fyraften/domain";
import * as v from "valibot";
import { createMemberRepository } from "../database/repositories/memberRepository.js";
import { createPreferenceRepository } from "../database/repositories/preferenceRepository.js";
import { createUserRepository } from "../database/repositories/userRepository.js";
import { createVenueRepository } from "../database/repositories/venueRepository.js";

export async function exportAccountData({ database, userId }) {
  const { email, role, createdAt } = await createUserRepository(database).getUser(userId);
  const member = await createMemberRepository(database).getMember(userId);
  const preferences = await createPreferenceRepository(database).getPreferences(userId);
  // The phone writes these ids, so one can be empty or name no venue.
  const venueIds =
    preferences?.favouriteVenueIds.filter((venueId) => v.is(idSchema, venueId)) ?? [];
  const venues = await createVenueRepository(database).getVenues(venueIds);

  return {
    account: { email, role, createdAt },
    card: member && getCardFields(member),
    favouriteVenues: venues.filter(Boolean).map((venue) => venue.name)
  };
}

export async function eraseAccountData({ database, auth, userId }) {
  await createPreferenceRepository(database).deletePreferences(userId);
  await createMemberRepository(database).deleteMember(userId);
  // Unlike deleteUser, deleteUsers succeeds for a uid that is already gone.
  const { errors } = await auth.deleteUsers([userId]);
  if (errors.length > 0) throw errors[0].error;
}

function getCardFields(member) {
  const { id, userId, photoUrl, normalizedName, searchTokens, hasOutdatedCopies, ...cardFields } =
    member;
  return cardFields;
}
