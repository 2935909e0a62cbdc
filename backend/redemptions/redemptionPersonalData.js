import { getRedemptionReference } from "@fyraften/domain";
import { createRedemptionRepository } from "../database/repositories/redemptionRepository.js";

export async function exportRedemptionData({ database, userId }) {
  const [redemptions, refusals] = await listMemberRows(database, userId);
  return {
    redemptions: redemptions.map((row) => ({
      ...getCommonFields(row),
      discountText: row.discountText,
      estSavingDkk: row.estSavingDkk,
      isOffline: row.isOffline
    })),
    refusedRedemptions: refusals.map((row) => ({ ...getCommonFields(row), reason: row.reason }))
  };
}

/** Keeps each row for the venue's statistics, with memberUserId and memberNumber null. */
export async function eraseRedemptionData({ database, userId }) {
  const [redemptions, refusals] = await listMemberRows(database, userId);
  await database.runBulkWrite((writer) => {
    const repository = createRedemptionRepository(writer);
    redemptions.forEach(repository.anonymizeRedemption);
    refusals.forEach(repository.anonymizeRefusal);
    repository.deleteLedger(userId);
  });
}

function listMemberRows(database, userId) {
  const repository = createRedemptionRepository(database);
  return Promise.all([
    repository.listMemberRedemptions(userId),
    repository.listMemberRefusals(userId)
  ]);
}

function getCommonFields({ clientId, venueName, offerTitle, redeemedAt }) {
  return {
    reference: getRedemptionReference(clientId),
    venueName,
    offerTitle,
    redeemedAt: redeemedAt.toISOString()
  };
}
