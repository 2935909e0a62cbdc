import Check from "lucide-react-native/icons/check";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleX from "lucide-react-native/icons/circle-x";
import Clock from "lucide-react-native/icons/clock";
import Info from "lucide-react-native/icons/info";

export const TONE_ICONS = {
  live: Check,
  highlight: Clock,
  success: Check,
  warning: CircleAlert,
  danger: CircleX,
  neutral: Info,
  plain: Info
};
