import { useNavigation } from "@react-navigation/native";
import UsersRound from "lucide-react-native/icons/users-round";
import { ActionButton } from "../../../components/base/ActionButton";
import { ContentSection } from "../../../components/base/ContentSection";
import { Divider } from "../../../components/base/Divider";
import { EmptyState } from "../../../components/base/EmptyState";
import { QueryList } from "../../../components/base/QueryList";
import { useHasRoomForIllustration } from "../../../components/layout/useHasRoomForIllustration";
import { useCurrentTime } from "../../../hooks/useCurrentTime";
import { useFriendships } from "../../../state/friends/useFriendships";
import { useVisitFeed } from "../../../state/friends/useVisitFeed";
import { formatCount, formatRelativeDate } from "../../../utils/textFormats";
import { FriendRequestCard } from "./FriendRequestCard";
import { VisitFeedSkeleton } from "./VisitFeedSkeleton";
import { VisitRow } from "./VisitRow";

const MAX_REQUEST_CARD_COUNT = 2;

export function VisitFeed({ onSearch }) {
  const navigation = useNavigation();
  const now = useCurrentTime();
  const hasRoomForIllustration = useHasRoomForIllustration();
  const feed = useVisitFeed();
  const { data: friendships = [] } = useFriendships();
  const requests = friendships.filter(({ relation }) => relation === "incoming");
  const hasFriends = friendships.some(({ relation }) => relation === "friend");
  const hiddenRequestCount = requests.length - MAX_REQUEST_CARD_COUNT;
  const openFriendList = () => navigation.navigate("FriendList");

  return (
    <QueryList
      query={feed}
      header={
        <>
          {requests.slice(0, MAX_REQUEST_CARD_COUNT).map((request) => (
            <FriendRequestCard key={request.id} request={request} />
          ))}
          {hiddenRequestCount > 0 && (
            <ActionButton
              label={`See ${formatCount(hiddenRequestCount, "more request")}`}
              variant="quiet"
              isCompact
              onPress={openFriendList}
            />
          )}
          {friendships.length > requests.length && (
            <ContentSection
              title="Where they've been"
              marginBottom={feed.data?.length > 0 ? -8 : 8}
              trailing={
                <ActionButton
                  label="All friends"
                  icon={UsersRound}
                  variant="quiet"
                  isCompact
                  onPress={openFriendList}
                />
              }
            />
          )}
        </>
      }
      skeleton={<VisitFeedSkeleton />}
      emptyState={
        hasFriends ? (
          <EmptyState
            icon={UsersRound}
            venueKind="cafe"
            hasIllustration={hasRoomForIllustration}
            title="No visits yet"
            message="When a friend uses an offer, the venue shows up here."
            actionLabel="Add more colleagues"
            onAction={onSearch}
          />
        ) : (
          <EmptyState
            icon={UsersRound}
            venueKind="cafe"
            title="Better with colleagues"
            message="Add colleagues to see where they've been."
            actionLabel="Find a colleague"
            onAction={onSearch}
          />
        )
      }
      renderItem={({ item }) => (
        <VisitRow visit={item} dayLabel={formatRelativeDate(item.date, now)} />
      )}
      ItemSeparatorComponent={Divider}
    />
  );
}
