import { useRecentRedemptions } from "./redemptions/useRecentRedemptions";
import { useAccount } from "./session/SessionProvider";
import { useCardPhotoUri } from "./useCardPhotoUri";
import { useOwnMember } from "./useOwnMember";

/** Stores an active member's card, photo and history, even if their screens are never opened. */
export function OfflineCardLoader() {
  return useAccount()?.access.memberStatus === "active" ? <CardQueries /> : null;
}

function CardQueries() {
  useCardPhotoUri(useOwnMember().data?.photoUrl);
  useRecentRedemptions();
  return null;
}
