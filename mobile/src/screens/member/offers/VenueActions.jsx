import { useNavigation } from "@react-navigation/native";
import { XStack, YStack } from "@tamagui/stacks";
import BookOpen from "lucide-react-native/icons/book-open";
import MapPin from "lucide-react-native/icons/map-pin";
import { ActionButton } from "../../../components/base/ActionButton";
import { getLinkTarget } from "../../../utils/menuLinks";
import { FriendsWhoVisited } from "../friends/FriendsWhoVisited";
import { useOpenInSystem } from "./useOpenInSystem";

/** The menu and map buttons, and the friends who have been to `venue`. */
export function VenueActions({ venue, menuUrl }) {
  const navigation = useNavigation();
  const openInSystem = useOpenInSystem();
  const menuTarget = menuUrl ? getLinkTarget(menuUrl) : null;

  function openMenu() {
    if (menuTarget === "system") openInSystem(menuUrl);
    else navigation.navigate("Menu", { url: menuUrl, venueName: venue.name });
  }

  function openMap() {
    navigation.popTo("MemberTabs", { screen: "Map", params: { venueId: venue.id } });
  }

  return (
    <YStack gap={12}>
      <XStack flexWrap="wrap" gap={8}>
        {menuTarget && (
          <ActionButton label="Menu" icon={BookOpen} variant="quiet" isCompact onPress={openMenu} />
        )}
        <ActionButton
          label="On the map"
          icon={MapPin}
          variant="quiet"
          isCompact
          onPress={openMap}
        />
      </XStack>
      <FriendsWhoVisited venueId={venue.id} />
    </YStack>
  );
}
