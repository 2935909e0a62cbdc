import CalendarDays from "lucide-react-native/icons/calendar-days";
import IdCard from "lucide-react-native/icons/id-card";
import MapIcon from "lucide-react-native/icons/map";
import TicketPercent from "lucide-react-native/icons/ticket-percent";
import UsersRound from "lucide-react-native/icons/users-round";
import { MemberCardScreen } from "../screens/member/card/MemberCardScreen";
import { EventsScreen } from "../screens/member/events/EventsScreen";
import { FriendsScreen } from "../screens/member/friends/FriendsScreen";
import { VenueMapScreen } from "../screens/member/map/VenueMapScreen";
import { OffersScreen } from "../screens/member/offers/OffersScreen";
import { useIncomingRequestCount } from "../state/friends/useIncomingRequestCount";
import { RoleTabs } from "./RoleTabs";

export function MemberTabs() {
  const badgeCount = useIncomingRequestCount();
  const tabs = {
    Offers: { component: OffersScreen, title: "Offers", icon: TicketPercent },
    Map: { component: VenueMapScreen, title: "Map", icon: MapIcon },
    Card: { component: MemberCardScreen, title: "Card", icon: IdCard },
    Events: { component: EventsScreen, title: "Events", icon: CalendarDays },
    Friends: { component: FriendsScreen, title: "Friends", icon: UsersRound, badgeCount }
  };
  return <RoleTabs tabs={tabs} />;
}
