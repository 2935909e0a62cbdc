import { useNavigation } from "@react-navigation/native";
import { XStack, YStack } from "@tamagui/stacks";
import { memo } from "react";
import { AppText } from "../../../components/base/AppText";
import { Avatar } from "../../../components/base/Avatar";
import { PressableArea } from "../../../components/base/PressableArea";
import { VenuePhoto } from "../../../components/brand/VenuePhoto";
import { getFirstName } from "../../../utils/getFirstName";
import { joinDetails } from "../../../utils/textFormats";

export const VisitRow = memo(function VisitRow({ visit: { friend, venue }, dayLabel }) {
  const navigation = useNavigation();
  const details = joinDetails(dayLabel, venue.neighbourhood);

  return (
    <PressableArea
      aria-label={`${friend.fullName} went to ${venue.name}, ${dayLabel}`}
      onPress={() => navigation.navigate("VenueDetail", { venueId: venue.id })}
    >
      <XStack alignItems="center" gap={12} paddingVertical={12}>
        <Avatar fullName={friend.fullName} photoUrl={friend.photoUrl} />
        <YStack flex={1}>
          <AppText>
            <AppText variant="bodyStrong">{getFirstName(friend.fullName)}</AppText> went to{" "}
            <AppText variant="bodyStrong">{venue.name}</AppText>
          </AppText>
          <AppText variant="caption" color="foregroundMuted">
            {details}
          </AppText>
        </YStack>
        <VenuePhoto venue={venue} isThumbnail width={48} height={48} borderRadius="input" />
      </XStack>
    </PressableArea>
  );
});
