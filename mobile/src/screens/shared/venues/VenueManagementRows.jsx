import { useNavigation } from "@react-navigation/native";
import Camera from "lucide-react-native/icons/camera";
import Pencil from "lucide-react-native/icons/pencil";
import UsersRound from "lucide-react-native/icons/users-round";
import { ListRow } from "../../../components/base/ListRow";
import { RowGroup } from "../../../components/base/RowGroup";

/** The rows that both a venue's staff and a reviewer have. */
export function VenueManagementRows({ venue }) {
  const navigation = useNavigation();
  const openScreen = (routeName) => navigation.navigate(routeName, { venueId: venue.id });

  return (
    <RowGroup>
      <ListRow
        icon={Pencil}
        title="Edit details"
        subtitle="Address, food and drink, menu link"
        onPress={() => openScreen("EditVenue")}
      />
      <ListRow
        icon={Camera}
        title={venue.photoUrl ? "Change photo" : "Add a photo"}
        subtitle="Shown on every offer"
        onPress={() => openScreen("VenuePhoto")}
      />
      <ListRow
        icon={UsersRound}
        title="Staff"
        subtitle="Who can open the dashboard"
        onPress={() => openScreen("VenueStaff")}
      />
    </RowGroup>
  );
}
