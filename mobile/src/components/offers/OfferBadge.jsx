import Clock from "lucide-react-native/icons/clock";
import { StatusTag } from "../base/StatusTag";

/** "Live now" in verdigris, or when the offer next runs. Other props go to StatusTag. */
export function OfferBadge({ isLive, label, inactiveTone = "neutral", ...tagProps }) {
  if (isLive) return <StatusTag tone="live" label={label} {...tagProps} />;
  return <StatusTag tone={inactiveTone} icon={Clock} label={label} {...tagProps} />;
}
