import CalendarCheck from "lucide-react-native/icons/calendar-check";
import Clock from "lucide-react-native/icons/clock";
import CloudOff from "lucide-react-native/icons/cloud-off";

// Why an offer cannot be confirmed, as `{ icon, title, message }`.

export const ALREADY_USED_NOTICE = {
  icon: CalendarCheck,
  title: "Already used today",
  message: "Each offer can be used once a day. It's yours again after midnight."
};

export const NOT_LIVE_NOTICE = {
  icon: Clock,
  title: "Not running right now",
  message: "This offer is outside its hours, or the venue has paused it."
};

export const CHECK_OVERDUE_NOTICE = {
  icon: CloudOff,
  title: "Go online to check your card",
  message: "It's been over 7 days. A moment of signal is enough to use offers again."
};
