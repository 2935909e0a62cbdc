import { XStack, YStack } from "@tamagui/stacks";
import Handshake from "lucide-react-native/icons/handshake";
import Plus from "lucide-react-native/icons/plus";
import Search from "lucide-react-native/icons/search";
import { useState } from "react";
import { Divider } from "../../../components/base/Divider";
import { EmptyState } from "../../../components/base/EmptyState";
import { IconButton } from "../../../components/base/IconButton";
import { ListRow } from "../../../components/base/ListRow";
import { QueryList } from "../../../components/base/QueryList";
import { ScreenLayout } from "../../../components/base/ScreenLayout";
import { SearchField } from "../../../components/forms/SearchField";
import { useDebouncedValue } from "../../../hooks/useDebouncedValue";
import { usePendingPartnerRequests } from "../../../state/venues/usePartnerRequests";
import { useVenueDirectory } from "../../../state/venues/useVenueDirectory";
import { ProfileButton } from "../../account/ProfileButton";
import { RowGroup } from "../../../components/base/RowGroup";
import { VenueRow } from "./VenueRow";

export function VenueDirectoryScreen({ navigation }) {
  const [typedText, setTypedText] = useState("");
  const searchText = useDebouncedValue(typedText).trim();
  const query = useVenueDirectory(searchText);
  const openNewVenue = () => navigation.navigate("NewVenue");

  return (
    <ScreenLayout
      title="Venues"
      isScrollable={false}
      headerTrailing={
        <XStack gap={8}>
          <IconButton icon={Plus} label="Add a venue" onPress={openNewVenue} />
          <ProfileButton />
        </XStack>
      }
    >
      <YStack paddingHorizontal="gutter" paddingBottom={12}>
        <SearchField
          placeholder="Name, street or area"
          value={typedText}
          onChangeText={setTypedText}
        />
      </YStack>
      <QueryList
        query={query}
        header={
          searchText === "" && (
            <PartnerRequestsRow onPress={() => navigation.navigate("PartnerRequests")} />
          )
        }
        ItemSeparatorComponent={Divider}
        renderItem={({ item: venue }) => (
          <VenueRow
            venue={venue}
            onPress={() => navigation.navigate("VenueReview", { venueId: venue.id })}
          />
        )}
        emptyState={
          searchText ? (
            <EmptyState
              icon={Search}
              title="No venue matches"
              message="Try the start of its name or its street."
              actionLabel="Clear"
              onAction={() => setTypedText("")}
            />
          ) : (
            <EmptyState
              icon={Plus}
              title="No partners yet"
              message="Add the first venue, and its manager is invited by e-mail."
              actionLabel="Add a venue"
              onAction={openNewVenue}
            />
          )
        }
      />
    </ScreenLayout>
  );
}

function PartnerRequestsRow({ onPress }) {
  const { data: requests, hasNextPage } = usePendingPartnerRequests();
  const waitingText = requests && `${requests.length || "None"}${hasNextPage ? "+" : ""} waiting`;
  return (
    <RowGroup>
      <ListRow
        icon={Handshake}
        title="Partner requests"
        subtitle={waitingText ?? "Venues that want to join"}
        onPress={onPress}
      />
    </RowGroup>
  );
}
