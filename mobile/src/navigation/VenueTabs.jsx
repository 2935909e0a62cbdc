import CalendarDays from "lucide-react-native/icons/calendar-days";
import ReceiptText from "lucide-react-native/icons/receipt-text";
import Store from "lucide-react-native/icons/store";
import TicketPercent from "lucide-react-native/icons/ticket-percent";
import { VenueEventsScreen } from "../screens/venue/events/VenueEventsScreen";
import { VenueOffersScreen } from "../screens/venue/offers/VenueOffersScreen";
import { VenueRedemptionsScreen } from "../screens/venue/redemptions/VenueRedemptionsScreen";
import { VenueSettingsScreen } from "../screens/venue/settings/VenueSettingsScreen";
import { RoleTabs } from "./RoleTabs";

const TABS = {
  VenueOffers: { component: VenueOffersScreen, title: "Offers", icon: TicketPercent },
  VenueEvents: { component: VenueEventsScreen, title: "Events", icon: CalendarDays },
  VenueRedemptions: { component: VenueRedemptionsScreen, title: "Redemptions", icon: ReceiptText },
  VenueSettings: { component: VenueSettingsScreen, title: "Venue", icon: Store }
};

export function VenueTabs() {
  return <RoleTabs tabs={TABS} />;
}
