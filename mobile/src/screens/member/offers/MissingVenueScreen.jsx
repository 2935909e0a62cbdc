import { useNavigation } from "@react-navigation/native";
import Store from "lucide-react-native/icons/store";
import { EmptyState } from "../../../components/base/EmptyState";
import { QueryFallback } from "../../../components/base/QueryFallback";
import { ScreenLayout } from "../../../components/base/ScreenLayout";
import { VenueDetailSkeleton } from "../../../components/offers/VenueDetailSkeleton";

/**
 * Stands in for an offer or a venue that the phone does not hold. It shows `title` and `message`
 * only when the server has confirmed through `venueQuery` that it is gone.
 */
export function MissingVenueScreen({ venueQuery, title, message }) {
  const navigation = useNavigation();

  return (
    <ScreenLayout onBack={navigation.goBack}>
      {venueQuery.isRefreshed ? (
        <EmptyState
          icon={Store}
          title={title}
          message={message}
          actionLabel="See other offers"
          onAction={() => navigation.popTo("MemberTabs", { screen: "Offers" })}
        />
      ) : (
        <QueryFallback query={venueQuery} skeleton={<VenueDetailSkeleton />} />
      )}
    </ScreenLayout>
  );
}
