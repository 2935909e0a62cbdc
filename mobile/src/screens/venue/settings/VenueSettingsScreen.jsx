import KeyRound from "lucide-react-native/icons/key-round";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useState } from "react";
import { ContentSection } from "../../../components/base/ContentSection";
import { ListRow } from "../../../components/base/ListRow";
import { OfflineBanner } from "../../../components/base/OfflineBanner";
import { QueryFallback } from "../../../components/base/QueryFallback";
import { ScreenLayout } from "../../../components/base/ScreenLayout";
import { useActiveVenue } from "../../../state/useActiveVenue";
import { ProfileButton } from "../../account/ProfileButton";
import { PinResetSuggestion } from "../../shared/venues/PinResetSuggestion";
import { RowGroup } from "../../../components/base/RowGroup";
import { VenueManagementRows } from "../../shared/venues/VenueManagementRows";
import { VenueSkeleton } from "../../shared/venues/VenueSkeleton";
import { VenueStatusTag } from "../../shared/venues/VenueStatusTag";
import { VenueSummaryCard } from "../../shared/venues/VenueSummaryCard";
import { ClosingControls } from "./ClosingControls";
import { DeactivationNotice } from "./DeactivationNotice";
import { TestPinSheet } from "./TestPinSheet";

export function VenueSettingsScreen({ navigation }) {
  const query = useActiveVenue();
  const venue = query.data;

  return (
    <ScreenLayout title="Venue" subtitle={venue?.name} headerTrailing={<ProfileButton />}>
      <OfflineBanner query={query} />
      {venue ? (
        <>
          <DeactivationNotice venue={venue} />
          <PinResetSuggestion venue={venue} />
          <VenueSummaryCard venue={venue} statusTag={<VenueStatusTag venue={venue} />} />
          <ClosingControls venue={venue} />
          <VenueManagementRows venue={venue} />
          <PinSection venue={venue} onReset={() => navigation.navigate("VenuePin")} />
        </>
      ) : (
        <QueryFallback query={query} skeleton={<VenueSkeleton />} />
      )}
    </ScreenLayout>
  );
}

function PinSection({ venue, onReset }) {
  const [isTesting, setIsTesting] = useState(false);
  return (
    <ContentSection title="PIN">
      <RowGroup>
        <ListRow
          icon={KeyRound}
          title={venue.hasPin ? "Reset the PIN" : "Choose a PIN"}
          subtitle="Staff type it to confirm a discount"
          onPress={onReset}
        />
        {venue.hasPin && (
          <ListRow
            icon={ShieldCheck}
            title="Test the PIN"
            subtitle="Check it without using an offer"
            onPress={() => setIsTesting(true)}
          />
        )}
      </RowGroup>
      {isTesting && <TestPinSheet venueId={venue.id} onClose={() => setIsTesting(false)} />}
    </ContentSection>
  );
}
