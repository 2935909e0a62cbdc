import { formatOfferBadge, getOfferStatus, hasOfferEnded } from "@fyraften/domain";
import CalendarX from "lucide-react-native/icons/calendar-x";
import Clock from "lucide-react-native/icons/clock";
import Pause from "lucide-react-native/icons/pause";
import Pencil from "lucide-react-native/icons/pencil";
import { StatusTag } from "../../../components/base/StatusTag";

export function OfferStatusTag({ offer, venue, now }) {
  return <StatusTag alignSelf="center" flexShrink={1} {...getTagProps(offer, venue, now)} />;
}

function getTagProps(offer, venue, now) {
  if (offer.takedownNote) return { label: "Taken down", tone: "danger" };
  if (offer.status === "draft") return { label: "Draft", icon: Pencil };
  if (hasOfferEnded(offer, venue, now)) return { label: "Ended", icon: CalendarX };
  if (offer.status === "paused") return { label: "Paused", tone: "warning", icon: Pause };

  const status = getOfferStatus(offer, venue, now);
  const label = formatOfferBadge(status, now);
  return status.isLive ? { label, tone: "live" } : { label, icon: Clock };
}
