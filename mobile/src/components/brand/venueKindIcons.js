import Coffee from "lucide-react-native/icons/coffee";
import ConciergeBell from "lucide-react-native/icons/concierge-bell";
import Martini from "lucide-react-native/icons/martini";
import Utensils from "lucide-react-native/icons/utensils";

export const VENUE_KIND_ICONS = {
  restaurant: Utensils,
  bar: Martini,
  hotel: ConciergeBell,
  cafe: Coffee
};
