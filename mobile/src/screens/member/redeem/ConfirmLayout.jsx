import { useNavigation } from "@react-navigation/native";
import { Theme } from "@tamagui/core";
import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ScreenLayout } from "../../../components/base/ScreenLayout";
import { SIZES } from "../../../theme/designTokens";
import { ConfirmTopBar, MemberIdentity, OfferPanel } from "./ConfirmHeader";

const MIN_REGULAR_SAFE_HEIGHT = 700;

/** Whether the screen is too short for the full-size card above the keypad. */
export function useIsCompactLayout() {
  const { top, bottom } = useSafeAreaInsets();
  return useWindowDimensions().height - top - bottom < MIN_REGULAR_SAFE_HEIGHT;
}

/** The full-screen card: the clock, and the member and the offer where they are known. */
export function ConfirmLayout({ member, venue, offer, isCloseDisabled, footer, children }) {
  const navigation = useNavigation();
  const isCompact = useIsCompactLayout();
  const contentContainerStyle = {
    flexGrow: 1,
    gap: isCompact ? 4 : 12,
    paddingHorizontal: SIZES.gutter,
    paddingTop: isCompact ? 0 : 8
  };

  return (
    <Theme name="night">
      <ScreenLayout
        backgroundColor="memberCard"
        footer={footer}
        scrollViewProps={{ contentContainerStyle, alwaysBounceVertical: false }}
      >
        <ConfirmTopBar isCloseDisabled={isCloseDisabled} onClose={() => navigation.goBack()} />
        {member && <MemberIdentity member={member} isCompact={isCompact} />}
        {offer && <OfferPanel venue={venue} offer={offer} isCompact={isCompact} />}
        {children}
      </ScreenLayout>
    </Theme>
  );
}
