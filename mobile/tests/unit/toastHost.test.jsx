import { NavigationContext } from "@react-navigation/native";
import { toast } from "@tamagui/toast";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { ScreenLayout } from "../../src/components/base/ScreenLayout";
import { ToastHost } from "../../src/components/base/ToastHost";
import { renderComponent } from "../support/renderComponent";

const FOCUSED_NAVIGATION = { isFocused: () => true, addListener: () => () => {} };

/** Shows a toast over a screen whose content spans y 64 to 700, and returns its viewport. */
async function showToast(layoutProps) {
  renderComponent(
    <NavigationContext value={FOCUSED_NAVIGATION}>
      <ScreenLayout {...layoutProps} />
      <ToastHost />
    </NavigationContext>
  );
  fireEvent(screen.getByTestId("toast-area"), "layout", {
    nativeEvent: { layout: { y: 64, height: 636 } }
  });
  act(() => void toast("Saved"));
  return screen.findByLabelText(/^Notifications/);
}

test("a toast appears just above the bottom of the screen's content", async () => {
  expect(await showToast()).toHaveStyle({ top: 688, bottom: "auto" });
});

test("a screen can move toasts to the top", async () => {
  expect(await showToast({ toastPosition: "top" })).toHaveStyle({ top: 12 });
});
