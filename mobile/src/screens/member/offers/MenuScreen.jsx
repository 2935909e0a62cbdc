import { XStack } from "@tamagui/stacks";
import BookOpen from "lucide-react-native/icons/book-open";
import CloudOff from "lucide-react-native/icons/cloud-off";
import ExternalLink from "lucide-react-native/icons/external-link";
import Undo2 from "lucide-react-native/icons/undo-2";
import { useRef, useState } from "react";
import { EmptyState } from "../../../components/base/EmptyState";
import { IconButton } from "../../../components/base/IconButton";
import { ScreenLayout } from "../../../components/base/ScreenLayout";
import { useAndroidBackButton } from "../../../hooks/useAndroidBackButton";
import { useIsOnline } from "../../../state/useIsOnline";
import { getHostName, getLinkTarget } from "../../../utils/menuLinks";
import { MenuPage } from "./MenuPage";
import { useOpenInSystem } from "./useOpenInSystem";

/** The in-app browser. Its header names the host that is showing. */
export function MenuScreen({ navigation, route }) {
  const { url, venueName } = route.params;
  const isOnline = useIsOnline();
  const openInSystem = useOpenInSystem();
  const webViewRef = useRef(null);
  const [page, setPage] = useState({ url, canGoBack: false });
  const [hasFailed, setHasFailed] = useState(!isOnline);
  const isPageShown = !hasFailed && getLinkTarget(url) === "browser";
  const hasPreviousPage = isPageShown && page.canGoBack;
  const showPreviousPage = () => webViewRef.current.goBack();
  useAndroidBackButton(showPreviousPage, { isEnabled: hasPreviousPage });

  return (
    <ScreenLayout
      title={venueName}
      subtitle={getHostName(page.url)}
      onBack={navigation.goBack}
      isScrollable={!isPageShown}
      headerTrailing={
        <XStack gap={8}>
          {hasPreviousPage && (
            <IconButton icon={Undo2} label="Previous page" onPress={showPreviousPage} />
          )}
          <IconButton
            icon={ExternalLink}
            label="Open in browser"
            onPress={() => openInSystem(page.url)}
          />
        </XStack>
      }
    >
      {isPageShown ? (
        <MenuPage
          ref={webViewRef}
          url={url}
          onNavigate={setPage}
          onError={() => setHasFailed(true)}
        />
      ) : (
        <EmptyState
          icon={isOnline ? BookOpen : CloudOff}
          title={isOnline ? "The menu didn't load" : "You're offline"}
          message={
            isOnline
              ? "The venue's site isn't answering. Try again, or ask at the bar."
              : "The menu is on the venue's own site, so it needs signal."
          }
          actionLabel="Try again"
          onAction={() => setHasFailed(false)}
        />
      )}
    </ScreenLayout>
  );
}
