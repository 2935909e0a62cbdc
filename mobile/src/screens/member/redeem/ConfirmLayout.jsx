import { useNavigation } from "@react-navigation/native";
import { Theme } from "@tamagui/core";
import { XStack, YStack } from "@tamagui/stacks";
import X from "lucide-react-native/icons/x";
import { IconButton } from "../../../components/base/IconButton";
import { ScreenLayout } from "../../../components/base/ScreenLayout";
import { SIZES } from "../../../theme/designTokens";
import { LiveRing, LiveTime } from "../card/LiveClock";
import { MemberIdentity } from "./MemberIdentity";
import { OfferPanel } from "./OfferPanel";
import { useConfirmMetrics } from "./useConfirmMetrics";

const TIME_STYLE = { fontSize: 20, lineHeight: 26 };

/**
 * The full-screen card: the clock, and the member and the offer where they are known. Long terms or
 * large text scroll, and `footer` stays in view.
 */
export function ConfirmLayout({ member, venue, offer, isCloseDisabled, footer, children }) {
  const navigation = useNavigation();
  const { isCompact } = useConfirmMetrics();
  const contentContainerStyle = {
    flexGrow: 1,
    gap: isCompact ? 8 : 12,
    paddingHorizontal: SIZES.gutter,
    paddingTop: isCompact ? 0 : 8
  };

  return (
    <Theme name="night">
      <ScreenLayout
        backgroundColor="memberCard"
        footer={footer}
        scrollViewProps={{
          contentContainerStyle,
          alwaysBounceVertical: false,
          indicatorStyle: "white",
          persistentScrollbar: true
        }}
      >
        <XStack alignItems="center">
          <IconButton
            icon={X}
            label="Close"
            variant="filled"
            isDisabled={isCloseDisabled}
            onPress={() => navigation.goBack()}
          />
          <LiveTime variant="subhead" flex={1} style={TIME_STYLE} />
          <YStack width={SIZES.touchTarget}>
            {isCompact && <LiveRing size={SIZES.touchTarget} strokeWidth={4} />}
          </YStack>
        </XStack>
        {member && <MemberIdentity member={member} isCompact={isCompact} />}
        {offer && <OfferPanel venue={venue} offer={offer} isCompact={isCompact} />}
        {children}
      </ScreenLayout>
    </Theme>
  );
}
