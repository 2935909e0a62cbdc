import { useNavigation } from "@react-navigation/native";
import { Theme } from "@tamagui/core";
import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ScreenLayout } from "../../../components/base/ScreenLayout";
import { SIZES } from "../../../theme/designTokens";
import { ConfirmTopBar, MemberIdentity, OfferPanel } from "./ConfirmHeader";

const MIN_REGULAR_SAFE_HEIGHT = 700;
const MIN_TERMS_SAFE_HEIGHT = 600;

/** Whether the screen is too short for the full-size card above the keypad. */
export function useIsCompactLayout() {
  return useSafeHeight() < MIN_REGULAR_SAFE_HEIGHT;
}

/** The full-screen card: the clock, and the member and the offer where they are known. */
export function ConfirmLayout({ member, venue, offer, isCloseDisabled, footer, children }) {
  const navigation = useNavigation();
  const isCompact = useIsCompactLayout();
  const hasRoomForTerms = useSafeHeight() >= MIN_TERMS_SAFE_HEIGHT;
  const contentContainerStyle = {
    flexGrow: 1,
    gap: hasRoomForTerms ? 12 : 4,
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
        {offer && (
          <OfferPanel
            venue={venue}
            offer={offer}
            isCompact={isCompact}
            hasTerms={hasRoomForTerms}
          />
        )}
        {children}
      </ScreenLayout>
    </Theme>
  );
}

function useSafeHeight() {
  const { top, bottom } = useSafeAreaInsets();
  return useWindowDimensions().height - top - bottom;
}
