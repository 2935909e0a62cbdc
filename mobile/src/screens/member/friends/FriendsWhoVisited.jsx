import { XStack } from "@tamagui/stacks";
import { AppText } from "../../../components/base/AppText";
import { AvatarGroup } from "../../../components/base/Avatar";
import { useFriendships } from "../../../state/friends/useFriendships";
import { formatVisitorSentence } from "../../../utils/formatVisitorSentence";

const MAX_AVATAR_COUNT = 3;

export function FriendsWhoVisited({ venueId }) {
  const { data: friendships = [] } = useFriendships();
  const visitors = friendships.filter(({ visits }) =>
    visits.some((visit) => visit.venueId === venueId)
  );
  if (visitors.length === 0) return null;

  return (
    <XStack alignItems="center" gap={10}>
      <AvatarGroup people={visitors.slice(0, MAX_AVATAR_COUNT)} />
      <AppText variant="caption" color="foregroundMuted" flex={1}>
        {formatVisitorSentence(visitors.map(({ fullName }) => fullName))}
      </AppText>
    </XStack>
  );
}
