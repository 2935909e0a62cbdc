import Inbox from "lucide-react-native/icons/inbox";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import Store from "lucide-react-native/icons/store";
import UsersRound from "lucide-react-native/icons/users-round";
import { ApplicationQueueScreen } from "../screens/reviewer/applications/ApplicationQueueScreen";
import { ClubScreen } from "../screens/reviewer/club/ClubScreen";
import { MemberDirectoryScreen } from "../screens/reviewer/members/MemberDirectoryScreen";
import { VenueDirectoryScreen } from "../screens/reviewer/venues/VenueDirectoryScreen";
import { RoleTabs } from "./RoleTabs";

const TABS = {
  Applications: { component: ApplicationQueueScreen, title: "Applications", icon: Inbox },
  Members: { component: MemberDirectoryScreen, title: "Members", icon: UsersRound },
  Venues: { component: VenueDirectoryScreen, title: "Venues", icon: Store },
  Club: { component: ClubScreen, title: "Club", icon: ShieldCheck }
};

export function ReviewerTabs() {
  return <RoleTabs tabs={TABS} />;
}
