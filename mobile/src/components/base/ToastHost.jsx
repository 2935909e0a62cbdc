import { Toast } from "@tamagui/toast";
import Info from "lucide-react-native/icons/info";
import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SIZES } from "../../theme/designTokens";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { useToastArea } from "./ToastArea";
import { useAnnouncement } from "./useAnnouncement";

const EDGE_MARGIN = 12;

/** Shows each message passed to `toast` of @tamagui/toast, in the focused screen's ToastArea. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const { bottomY } = useToastArea();
  const isAtTop = bottomY === null;

  // The viewport has no height: a toast extends down from it at the top, and up at the bottom.
  return (
    <Toast position={isAtTop ? "top-center" : "bottom-center"} visibleToasts={1}>
      <Toast.Viewport
        portalToRoot={false}
        maxWidth={width - 2 * SIZES.gutter}
        top={isAtTop ? insets.top + EDGE_MARGIN : bottomY - EDGE_MARGIN}
        bottom="auto"
        offset={{ top: 0, bottom: 0, left: SIZES.gutter, right: SIZES.gutter }}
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
      alignSelf="center"
      maxWidth="100%"
      flexDirection="row"
      alignItems="center"
      gap={10}
      paddingHorizontal={16}
      paddingVertical={12}
      borderRadius="input"
      borderWidth={SIZES.divider}
      borderColor="borderStrong"
      backgroundColor="surfaceMuted"
      boxShadow="0px 6px 20px rgba(22, 14, 34, 0.3)"
    >
      <Icon icon={Info} size={18} />
      <AppText variant="label">{toast.title}</AppText>
    </Toast.Item>
  );
}
