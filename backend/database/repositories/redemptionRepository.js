import { FieldValue } from "firebase-admin/firestore";

const EMPTY_LEDGER = { offerUses: [], pinFailures: [] };
const ANONYMOUS_MEMBER = { memberUserId: null, memberNumber: null };

// redemptionLedgers/{userId} holds a member's recent offer uses and PIN failures, so that the
// once-a-day rule and the lockouts need one document and no query.
export function createRedemptionRepository(store) {
  const getRefusalPath = ({ venueId, clientId }) =>
    `venues/${venueId}/refusedRedemptions/${clientId}`;
  const getLedgerPath = (userId) => `redemptionLedgers/${userId}`;
  const queryByMember = (source, userId) =>
    source.where("memberUserId", "==", userId).orderBy("redeemedAt", "desc");

  return {
    /** Reads everything that decides one confirmation, in one round trip. */
    async getConfirmationRecords({ userId, clientId, venueId, offerId }) {
      const [user, member, ledger, redemption, refusal, venue, offer, secret] = await store.getAll([
        `users/${userId}`,
        `members/${userId}`,
        getLedgerPath(userId),
        `redemptions/${clientId}`,
        getRefusalPath({ venueId, clientId }),
        `venues/${venueId}`,
        `venues/${venueId}/offers/${offerId}`,
        `venueSecrets/${venueId}`
      ]);
      return {
        user,
        member,
        ledger: { ...EMPTY_LEDGER, ...ledger },
        redemption,
        refusal,
        venue,
        offer,
        secret
      };
    },

    /** Writes the row and every total. It reads nothing, so a venue's members never contend. */
    addRedemption(redemption, memberKey) {
      const { clientId, memberUserId, venueId, offerId, date, estSavingDkk } = redemption;
      const totals = {
        redemptionCount: FieldValue.increment(1),
        totalSavingDkk: FieldValue.increment(estSavingDkk)
      };
      return Promise.all([
        store.create(`redemptions/${clientId}`, redemption),
        store.update(`members/${memberUserId}`, totals),
        store.merge(getLedgerPath(memberUserId), {
          offerUses: FieldValue.arrayUnion({ venueId, offerId, date })
        }),
        store.merge(`venues/${venueId}/dailyTotals/${date}`, {
          ...totals,
          date,
          memberKeys: FieldValue.arrayUnion(memberKey)
        })
      ]);
    },

    addRefusal: (refusal) => store.create(getRefusalPath(refusal), refusal),

    updateLedger: (userId, fields) => store.merge(getLedgerPath(userId), fields),

    deleteLedger: (userId) => store.delete(getLedgerPath(userId)),

    listMemberRedemptions: (userId) =>
      store.list(queryByMember(store.collection("redemptions"), userId)),

    listMemberRefusals: (userId) =>
      store.list(queryByMember(store.collectionGroup("refusedRedemptions"), userId)),

    anonymizeRedemption: ({ clientId }) =>
      store.update(`redemptions/${clientId}`, ANONYMOUS_MEMBER),

    anonymizeRefusal: (refusal) => store.update(getRefusalPath(refusal), ANONYMOUS_MEMBER)
  };
}
