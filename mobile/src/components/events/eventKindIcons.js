import Mic from "lucide-react-native/icons/mic";
import PartyPopper from "lucide-react-native/icons/party-popper";
import Wine from "lucide-react-native/icons/wine";

export const EVENT_KIND_ICONS = { tasting: Wine, talk: Mic, party: PartyPopper };
