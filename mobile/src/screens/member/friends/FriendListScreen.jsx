import Ban from "lucide-react-native/icons/ban";
import UsersRound from "lucide-react-native/icons/users-round";
import { EmptyState } from "../../../components/base/EmptyState";
import { IconButton } from "../../../components/base/IconButton";
import { ListHeading } from "../../../components/base/ListHeading";
import { QueryList } from "../../../components/base/QueryList";
import { ScreenLayout } from "../../../components/base/ScreenLayout";
import { PersonRow } from "../../../components/members/PersonRow";
import { useFriendships } from "../../../state/friends/useFriendships";
import { useOpenMember } from "./useOpenMember";

const SECTION_TITLES = { incoming: "Waiting for you", outgoing: "Requested", friend: "Friends" };

export function FriendListScreen({ navigation }) {
  const friendships = useFriendships();
  const openMember = useOpenMember();

  return (
    <ScreenLayout
      title="All friends"
      onBack={navigation.goBack}
      headerTrailing={
        <IconButton
          icon={Ban}
          label="Blocked members"
          onPress={() => navigation.navigate("BlockedMembers")}
        />
      }
      isScrollable={false}
    >
      <QueryList
        query={friendships}
        rows={buildRows(friendships.data ?? [])}
        emptyState={
          <EmptyState
            icon={UsersRound}
            venueKind="cafe"
            title="No friends yet"
            message="Search by name or member number to add a colleague."
            actionLabel="Find a colleague"
            onAction={() => navigation.goBack()}
          />
        }
        renderItem={({ item }) =>
          item.title ? (
            <ListHeading title={item.title} />
          ) : (
            <PersonRow person={item} onPress={() => openMember(item)} />
          )
        }
        getItemType={(row) => (row.title ? "heading" : "person")}
      />
    </ScreenLayout>
  );
}

function buildRows(friendships) {
  return Object.entries(SECTION_TITLES).flatMap(([relation, title]) => {
    const people = friendships.filter((friendship) => friendship.relation === relation);
    return people.length > 0
      ? [{ id: relation, title: `${title} · ${people.length}` }, ...people]
      : [];
  });
}
