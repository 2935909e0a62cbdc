import { AppText } from "../../../components/base/AppText";
import { PressableArea } from "../../../components/base/PressableArea";
import { useSession } from "../../../state/session/SessionProvider";
import { PARTNER_REQUEST_VIEW } from "../../../state/session/views";
import { SIZES } from "../../../theme/designTokens";

export function PartnerLink() {
  const selectView = useSession((session) => session.selectView);

  return (
    <PressableArea
      role="link"
      style={{ minHeight: SIZES.touchTarget, justifyContent: "center" }}
      onPress={() => selectView(PARTNER_REQUEST_VIEW)}
    >
      <AppText variant="caption" align="center">
        Run a venue?{" "}
        <AppText variant="captionStrong" style={{ textDecorationLine: "underline" }}>
          Become a partner
        </AppText>
      </AppText>
    </PressableArea>
  );
}
