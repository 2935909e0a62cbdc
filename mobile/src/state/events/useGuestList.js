import { useBlockedUserIds } from "../friends/useBlocks";
import { useFriendships } from "../friends/useFriendships";
import { useLiveDocuments } from "../queries/useLiveDocuments";
import { usePagedLiveQuery } from "../queries/usePagedLiveQuery";
import { useAccount } from "../session/SessionProvider";

/** Every guest, in order of RSVP. A guest's `id` is the user id. */
export function useGuestList(eventId) {
  return usePagedLiveQuery(
    { collection: `events/${eventId}/rsvps`, orderBy: [["createdAt", "asc"]] },
    { isStored: true }
  );
}

/** The guests as a member sees them: self and friends first, and nobody the member has blocked. */
export function useMemberGuestList(eventId) {
  const { userId } = useAccount();
  const guests = useGuestList(eventId);
  const blockedUserIds = useBlockedUserIds();
  const friendIds = (useFriendships().data ?? [])
    .filter(({ relation }) => relation === "friend")
    .map((friendship) => friendship.userId);
  // A friend can be on a page that has not been read, so friends are read by id.
  const unpagedGuests = useLiveDocuments(
    `events/${eventId}/rsvps`,
    guests.hasNextPage || guests.isFetchingNextPage ? [userId, ...friendIds] : []
  );
  if (!blockedUserIds.data) return blockedUserIds;
  if (!guests.data) return guests;

  const guestsById = new Map(
    [...guests.data, ...(unpagedGuests.data ?? [])].map((guest) => [guest.id, guest])
  );
  const visibleGuests = [...guestsById.values()]
    .filter(({ id }) => !blockedUserIds.data.includes(id))
    .map((guest) => ({
      ...guest,
      isSelf: guest.id === userId,
      isFriend: friendIds.includes(guest.id)
    }));
  return {
    ...guests,
    data: [
      ...visibleGuests.filter(({ isSelf }) => isSelf),
      ...visibleGuests.filter(({ isFriend }) => isFriend),
      ...visibleGuests.filter(({ isSelf, isFriend }) => !isSelf && !isFriend)
    ]
  };
}
