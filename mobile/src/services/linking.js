import { addEventListener, getLinkingURL, openSettings, openURL } from "expo-linking";

export const linking = {
  openUrl: openURL,
  openSettings,

  /** The listener gets the URL that launched the app, if any, and each one opened afterwards. */
  subscribeToUrls(listener) {
    const launchUrl = getLinkingURL();
    if (launchUrl) listener(launchUrl);
    const subscription = addEventListener("url", ({ url }) => listener(url));
    return () => subscription.remove();
  }
};
