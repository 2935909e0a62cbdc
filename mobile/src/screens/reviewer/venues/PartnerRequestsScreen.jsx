import Handshake from "lucide-react-native/icons/handshake";
import { Divider } from "../../../components/base/Divider";
import { EmptyState } from "../../../components/base/EmptyState";
import { QueryList } from "../../../components/base/QueryList";
import { ScreenLayout } from "../../../components/base/ScreenLayout";
import { RowsSkeleton } from "../../../components/base/Skeleton";
import { useCurrentTime } from "../../../hooks/useCurrentTime";
import { usePendingPartnerRequests } from "../../../state/venues/usePartnerRequests";
import { WaitingTimeTag } from "../WaitingTimeTag";
import { VenueRow } from "./VenueRow";

export function PartnerRequestsScreen({ navigation }) {
  const query = usePendingPartnerRequests();
  const now = useCurrentTime();

  return (
    <ScreenLayout
      title="Partner requests"
      subtitle="Oldest first"
      onBack={navigation.goBack}
      isScrollable={false}
    >
      <QueryList
        query={query}
        extraData={now}
        skeleton={<RowsSkeleton avatarRadius="input" />}
        ItemSeparatorComponent={Divider}
        renderItem={({ item: request }) => (
          <VenueRow
            venue={request}
            subtitle={request.neighbourhood}
            trailing={<WaitingTimeTag submittedAt={request.submittedAt} now={now} />}
            onPress={() => navigation.navigate("PartnerRequestReview", { requestId: request.id })}
          />
        )}
        emptyState={
          <EmptyState
            icon={Handshake}
            title="No requests waiting"
            message="You get an e-mail when a venue asks to join."
            actionLabel="Add a venue yourself"
            onAction={() => navigation.navigate("NewVenue")}
          />
        }
      />
    </ScreenLayout>
  );
}
