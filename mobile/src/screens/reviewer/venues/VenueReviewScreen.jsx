import { deactivateVenueSchema, formatCopenhagenDate } from "@fyraften/domain";
import { toast } from "@tamagui/toast";
import EyeOff from "lucide-react-native/icons/eye-off";
import { useState } from "react";
import { ActionButton } from "../../../components/base/ActionButton";
import { AlertBanner } from "../../../components/base/AlertBanner";
import { FailureBanner } from "../../../components/base/FailureBanner";
import { ListRow } from "../../../components/base/ListRow";
import { OfflineBanner } from "../../../components/base/OfflineBanner";
import { ScreenLayout } from "../../../components/base/ScreenLayout";
import { useCallable } from "../../../state/queries/useCallable";
import { useVenue } from "../../../state/venues/useVenue";
import { RowGroup } from "../../../components/base/RowGroup";
import { VenueFallbackScreen } from "../../shared/venues/VenueFallbackScreen";
import { VenueManagementRows } from "../../shared/venues/VenueManagementRows";
import { VenueStatusTag } from "../../shared/venues/VenueStatusTag";
import { VenueSummaryCard } from "../../shared/venues/VenueSummaryCard";
import { PublishedEvents, PublishedOffers } from "./PublishedListings";
import { DEACTIVATION_PRESETS } from "./venueNotePresets";
import { VenueNoteSheet } from "./VenueNoteSheet";

const TITLE = "Venue";

export function VenueReviewScreen({ navigation, route }) {
  const query = useVenue(route.params.venueId);
  const venue = query.data;
  if (!venue) return <VenueFallbackScreen title={TITLE} query={query} />;

  return (
    <ScreenLayout
      title={TITLE}
      subtitle={`Partner since ${formatCopenhagenDate(new Date(venue.createdAt))}`}
      onBack={navigation.goBack}
      footer={!venue.active && <ReactivateButton venueId={venue.id} />}
    >
      <OfflineBanner query={query} />
      {Boolean(venue.deactivationNote) && (
        <AlertBanner
          tone="warning"
          icon={EyeOff}
          title="Why it is deactivated"
          message={venue.deactivationNote}
        />
      )}
      <VenueSummaryCard venue={venue} statusTag={<VenueStatusTag venue={venue} />} />
      <VenueManagementRows venue={venue} />
      <PublishedOffers venueId={venue.id} />
      <PublishedEvents venueId={venue.id} />
      {venue.active && <DeactivateRow venue={venue} />}
    </ScreenLayout>
  );
}

function DeactivateRow({ venue }) {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <RowGroup>
        <ListRow
          icon={EyeOff}
          title="Deactivate venue"
          subtitle="Hide it and its offers from members"
          isDestructive
          onPress={() => setIsConfirming(true)}
        />
      </RowGroup>
      <VenueNoteSheet
        isOpen={isConfirming}
        presets={DEACTIVATION_PRESETS}
        title="Deactivate this venue?"
        message={`${venue.name} and its offers disappear for members at once. Its staff keep the dashboard and get your note.`}
        submitLabel="Deactivate"
        successMessage="Venue deactivated"
        functionName="deactivateVenue"
        schema={deactivateVenueSchema}
        input={{ venueId: venue.id }}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

function ReactivateButton({ venueId }) {
  const reactivateVenue = useCallable("reactivateVenue", {
    onSuccess: () => void toast("Members can see the venue again")
  });
  return (
    <>
      <FailureBanner error={reactivateVenue.error} />
      <ActionButton
        label="Reactivate"
        isLoading={reactivateVenue.isPending}
        onPress={() => reactivateVenue.mutate({ venueId })}
      />
    </>
  );
}
