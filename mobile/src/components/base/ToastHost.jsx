import { Toast } from "@tamagui/toast";
import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SIZES } from "../../theme/designTokens";
import { AppText } from "./AppText";
import { useAnnouncement } from "./useAnnouncement";

/** Shows each message passed to `toast` of @tamagui/toast. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  return (
    <Toast position="top-center" visibleToasts={2}>
      <Toast.Viewport
        portalToRoot={false}
        maxWidth={width - 2 * SIZES.gutter}
        offset={{ top: insets.top + 8, left: SIZES.gutter, right: SIZES.gutter }}
      >
        <Toast.List
          renderItem={({ toast, index }) => <ToastMessage toast={toast} index={index} />}
        />
      </Toast.Viewport>
    </Toast>
  );
}

function ToastMessage({ toast, index }) {
  useAnnouncement(toast.title);
  return (
    <Toast.Item
      toast={toast}
      index={index}
      paddingHorizontal={16}
      paddingVertical={14}
      borderRadius="panel"
      backgroundColor="foreground"
      boxShadow="0px 6px 20px rgba(22, 14, 34, 0.3)"
    >
      <AppText variant="label" color="background">
        {toast.title}
      </AppText>
    </Toast.Item>
  );
}
