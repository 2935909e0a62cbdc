import { XStack } from "@tamagui/stacks";
import Clock from "lucide-react-native/icons/clock";
import { preventLineBreaks } from "../../utils/preventLineBreaks";
import { AppText } from "../base/AppText";
import { Icon } from "../base/Icon";

export function OfferHours({ hoursText }) {
  return (
    <XStack alignItems="center" gap={4} maxWidth="100%">
      <Icon icon={Clock} size={14} color="foregroundMuted" />
      <AppText variant="caption" color="foregroundMuted" isTabular>
        {preventLineBreaks(hoursText)}
      </AppText>
    </XStack>
  );
}
