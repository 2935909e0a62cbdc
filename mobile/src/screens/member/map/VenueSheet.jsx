import { listOffers } from "@fyraften/domain";
import { useNavigation } from "@react-navigation/native";
import { YStack } from "@tamagui/stacks";
import { ActionButton } from "../../../components/base/ActionButton";
import { AppText } from "../../../components/base/AppText";
import { PressableArea } from "../../../components/base/PressableArea";
import { useAnnouncement } from "../../../components/base/useAnnouncement";
import { MapSheet } from "../../../components/map/MapSheet";
import { useAndroidBackButton } from "../../../hooks/useAndroidBackButton";
import { formatCount } from "../../../utils/textFormats";
import { VenueSummary } from "./VenueSummary";

/** The selected venue with a link to its offers, or a list when several share one spot. */
export function VenueSheet({ venues, position, now, onClose }) {
  const navigation = useNavigation();
  const openVenue = (venue) => navigation.navigate("VenueDetail", { venueId: venue.id });
  const title = venues.length === 1 ? venues[0].name : `${venues.length} venues here`;
  useAnnouncement(title);
  useAndroidBackButton(onClose);

  if (venues.length === 1) {
    const [venue] = venues;
    const offerCount = listOffers([venue], now).length;
    return (
      <MapSheet
        header={<VenueSummary venue={venue} position={position} now={now} />}
        onClose={onClose}
      >
        <ActionButton
          label={offerCount > 0 ? `See ${formatCount(offerCount, "offer")}` : "See venue"}
          onPress={() => openVenue(venue)}
        />
      </MapSheet>
    );
  }

  const header = (
    <AppText role="heading" variant="heading">
      {title}
    </AppText>
  );
  return (
    <MapSheet header={header} onClose={onClose}>
      <YStack gap={14}>
        {venues.map((venue) => (
          <PressableArea key={venue.id} onPress={() => openVenue(venue)}>
            <VenueSummary venue={venue} position={position} now={now} isRow />
          </PressableArea>
        ))}
      </YStack>
    </MapSheet>
  );
}
