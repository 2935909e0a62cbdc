import { formatDiscount, getCopenhagenDate, getEstimatedSavingDkk } from "@fyraften/domain";
import { computeHmac } from "../auth/computeHmac.js";
import { createRedemptionRepository } from "../database/repositories/redemptionRepository.js";

const MEMBER_KEY_LENGTH = 12;

/**
 * Writes a row with the member's and the venue's totals, checking nothing, and returns the row.
 * `member` needs userId and memberNumber, `venue` id and name, and `offer` its id and fields.
 */
export async function writeRedemption(
  store,
  {
    hmacSecret,
    clientId,
    member,
    venue,
    offer,
    redeemedAt,
    syncedAt = redeemedAt,
    isOffline = false
  }
) {
  const redemption = {
    clientId,
    offerId: offer.id,
    venueId: venue.id,
    memberUserId: member.userId,
    memberNumber: member.memberNumber,
    offerTitle: offer.title,
    venueName: venue.name,
    discountText: formatDiscount(offer),
    redeemedAt,
    date: getCopenhagenDate(redeemedAt),
    estSavingDkk: getEstimatedSavingDkk(offer) ?? 0,
    isOffline,
    syncedAt
  };
  // Lets a venue count distinct members with a value that identifies nobody.
  const memberKey = computeHmac(hmacSecret, "memberKey", venue.id, member.userId).slice(
    0,
    MEMBER_KEY_LENGTH
  );

  await createRedemptionRepository(store).addRedemption(redemption, memberKey);
  return redemption;
}
