import { useNavigation } from "@react-navigation/native";
import { EmptyState } from "../../../components/base/EmptyState";
import { QueryFallback } from "../../../components/base/QueryFallback";
import { ScreenLayout } from "../../../components/base/ScreenLayout";
import { Skeleton, SkeletonBlock } from "../../../components/base/Skeleton";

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
          title={title}
          message={message}
          actionLabel="See other offers"
          onAction={() => navigation.popTo("MemberTabs", { screen: "Offers" })}
        />
      ) : (
        <QueryFallback query={venueQuery} skeleton={<VenueSkeleton />} />
      )}
    </ScreenLayout>
  );
}

function VenueSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock height={148} borderRadius="card" />
      <SkeletonBlock height={30} width="60%" />
      <SkeletonBlock width="75%" />
      <SkeletonBlock height={76} borderRadius="panel" />
      <SkeletonBlock height={180} borderRadius="panel" />
    </Skeleton>
  );
}
