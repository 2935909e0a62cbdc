import {
  addEventListener,
  clearInitialURL,
  getLinkingURL,
  openSettings,
  openURL
} from "expo-linking";

export const linking = {
  openUrl: openURL,
  openSettings,

  /** The listener gets the URL that launched the app, if any, and each one opened afterwards. */
  subscribeToUrls(listener) {
    // The native module keeps the last URL, which a remounted app would open a second time.
    function deliverUrl(url) {
      clearInitialURL();
      listener(url);
    }

    const launchUrl = getLinkingURL();
    if (launchUrl) deliverUrl(launchUrl);
    const subscription = addEventListener("url", ({ url }) => deliverUrl(url));
    return () => subscription.remove();
  }
};
