import Handshake from "lucide-react-native/icons/handshake";
import Plus from "lucide-react-native/icons/plus";
import Search from "lucide-react-native/icons/search";
import { useState } from "react";
import { Divider } from "../../../components/base/Divider";
import { EmptyState } from "../../../components/base/EmptyState";
import { IconButton } from "../../../components/base/IconButton";
import { QueryList } from "../../../components/base/QueryList";
import { RowGroup } from "../../../components/base/RowGroup";
import { RowsSkeleton } from "../../../components/base/Skeleton";
import { useHasRoomForIllustration } from "../../../components/layout/useHasRoomForIllustration";
import { useDebouncedValue } from "../../../hooks/useDebouncedValue";
import { usePendingPartnerRequests } from "../../../state/venues/usePartnerRequests";
import { useVenueDirectory } from "../../../state/venues/useVenueDirectory";
import { QueueRow } from "../QueueRow";
import { SearchTabLayout } from "../SearchTabLayout";
import { VenueRow } from "./VenueRow";

export function VenueDirectoryScreen({ navigation }) {
  const [inputText, setInputText] = useState("");
  const searchText = useDebouncedValue(inputText.trim());
  const query = useVenueDirectory(searchText);
  const hasRoomForIllustration = useHasRoomForIllustration();
  const hasFailed = !query.data && Boolean(query.error);
  const openNewVenue = () => navigation.navigate("NewVenue");

  return (
    <SearchTabLayout
      title="Venues"
      subtitle="The club's partners"
      headerAction={<IconButton icon={Plus} label="Add a venue" onPress={openNewVenue} />}
      placeholder="Name, street or area"
      value={inputText}
      onChangeText={setInputText}
    >
      <QueryList
        query={query}
        header={
          searchText === "" &&
          !hasFailed && (
            <PartnerRequestsRow onPress={() => navigation.navigate("PartnerRequests")} />
          )
        }
        skeleton={<RowsSkeleton avatarRadius="input" />}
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
              onAction={() => setInputText("")}
            />
          ) : (
            <EmptyState
              icon={Plus}
              hasIllustration={hasRoomForIllustration}
              title="No partners yet"
              message="Add the first venue, and its manager is invited by e-mail."
              actionLabel="Add a venue"
              onAction={openNewVenue}
            />
          )
        }
      />
    </SearchTabLayout>
  );
}

function PartnerRequestsRow({ onPress }) {
  const query = usePendingPartnerRequests();
  return (
    <RowGroup>
      <QueueRow
        query={query}
        icon={Handshake}
        title="Partner requests"
        subtitle="Asking to join"
        onPress={onPress}
      />
    </RowGroup>
  );
}
