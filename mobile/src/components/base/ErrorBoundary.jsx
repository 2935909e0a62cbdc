import { useThemeName } from "@tamagui/core";
import { YStack } from "@tamagui/stacks";
import { StatusBar } from "expo-status-bar";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import { Component } from "react";
import { ScrollView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SIZES } from "../../theme/designTokens";
import { ActionButton } from "./ActionButton";
import { EmptyState } from "./EmptyState";
import { getFooterPadding } from "./getFooterPadding";

const CONTENT_STYLE = { flexGrow: 1, paddingHorizontal: SIZES.gutter };

/** Passes a render error to `onError`, and offers to mount `children` afresh. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return <ErrorScreen onRetry={() => this.setState({ hasError: false })} />;
  }
}

// ScreenLayout needs the navigator, which is inside this boundary.
function ErrorScreen({ onRetry }) {
  const insets = useSafeAreaInsets();
  return (
    <YStack
      flex={1}
      backgroundColor="background"
      paddingTop={insets.top}
      paddingBottom={getFooterPadding(insets.bottom)}
    >
      <StatusBar style={useThemeName() === "light" ? "dark" : "light"} />
      <ScrollView contentContainerStyle={CONTENT_STYLE}>
        <EmptyState
          icon={CircleAlert}
          venueKind="bar"
          title="We dropped a tray"
          message="Something went wrong in the app. Your card and any discounts waiting for signal are safe."
        />
      </ScrollView>
      <YStack paddingHorizontal="gutter" paddingTop={12}>
        <ActionButton label="Try again" onPress={onRetry} />
      </YStack>
    </YStack>
  );
}
