import { YStack } from "@tamagui/stacks";
import { useState } from "react";
import { RowsSkeleton } from "../../../components/base/Skeleton";
import { useServices } from "../../../state/ServicesContext";
import { SIZES } from "../../../theme/designTokens";
import { getLinkTarget } from "../../../utils/menuLinks";
import { useOpenInSystem } from "./useOpenInSystem";

// The WebView hands a URL outside its originWhitelist to the system without asking, so every
// origin is listed and shouldLoadRequest decides.
const ALL_ORIGINS = ["*"];

/** Loads http and https pages only, and passes a PDF to the system viewer. */
export function MenuPage({ ref, url, onNavigate, onError }) {
  const { WebView } = useServices();
  const openInSystem = useOpenInSystem();
  const [isLoading, setIsLoading] = useState(true);

  function shouldLoadRequest(request) {
    const target = getLinkTarget(request.url);
    if (target === "system" && request.isTopFrame !== false) {
      setIsLoading(false);
      openInSystem(request.url);
    }
    return target === "browser";
  }

  function handleNavigation(page) {
    if (getLinkTarget(page.url) !== null) onNavigate({ url: page.url, canGoBack: page.canGoBack });
  }

  return (
    <YStack flex={1} borderTopWidth={SIZES.divider} borderColor="borderSubtle">
      <WebView
        ref={ref}
        source={{ uri: url }}
        originWhitelist={ALL_ORIGINS}
        setSupportMultipleWindows={false}
        mediaCapturePermissionGrantType="deny"
        onShouldStartLoadWithRequest={shouldLoadRequest}
        onNavigationStateChange={handleNavigation}
        onLoadEnd={() => setIsLoading(false)}
        onError={onError}
        onContentProcessDidTerminate={onError}
        onRenderProcessGone={onError}
      />
      {isLoading && (
        <YStack
          position="absolute"
          top={0}
          right={0}
          bottom={0}
          left={0}
          padding="gutter"
          backgroundColor="background"
        >
          <RowsSkeleton hasAvatar={false} />
        </YStack>
      )}
    </YStack>
  );
}
