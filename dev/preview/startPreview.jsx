import { registerRootComponent } from "expo";
import { createRoot } from "react-dom/client";
import { Dimensions } from "react-native";
import { createBrowserServices } from "./createBrowserServices";
import "./preview.css";
import { PreviewApp } from "./PreviewApp";
import { PreviewPage } from "./PreviewPage";
import { readPreviewSettings } from "./previewSettings";

const MIN_PANEL_WINDOW_WIDTH = 860;

/** A wide window shows the panel and loads this page again inside the phone frame. */
export function startPreview() {
  const isFramed = window !== window.top;
  if (!isFramed && innerWidth >= MIN_PANEL_WINDOW_WIDTH) {
    createRoot(document.getElementById("root")).render(<PreviewPage />);
    return;
  }

  // A browser always reports a fontScale of 1; the large-text screenshots need the phone's value.
  Dimensions.addEventListener("change", (dimensions) => {
    dimensions.window.fontScale = readPreviewSettings().fontScale ?? 1;
  });

  const services = createBrowserServices();
  const hasPhoneInsets = isFramed || readPreviewSettings().hasPhoneInsets;
  // The panel and the journeys sign in and move the clock through this object.
  window.previewServices = services;
  registerRootComponent(() => <PreviewApp services={services} hasPhoneInsets={hasPhoneInsets} />);
}
