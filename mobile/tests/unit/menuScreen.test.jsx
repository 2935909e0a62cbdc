import { createNavigationContainerRef, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { useImperativeHandle } from "react";
import { DeviceEventEmitter, Platform, View } from "react-native";
import { MenuScreen } from "../../src/screens/member/offers/MenuScreen";
import { createTestDevice } from "../support/createTestDevice";
import { renderComponent } from "../support/renderComponent";
import { pressControl } from "../support/userActions";

const MENU_URL = "https://lanterne.example/menu";
const WINE_URL = "https://lanterne.example/wine";
const Stack = createNativeStackNavigator();

function openMenu({ isOnline = true } = {}) {
  const navigation = createNavigationContainerRef();
  const goBack = jest.fn();
  function WebView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ goBack }));
    return <View testID="web-view" {...props} />;
  }
  const device = createTestDevice({ WebView });
  device.connectivity.setOnline(isOnline);

  renderComponent(
    <NavigationContainer ref={navigation}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Offer">{() => null}</Stack.Screen>
        <Stack.Screen name="Menu" component={MenuScreen} />
      </Stack.Navigator>
    </NavigationContainer>,
    device
  );
  act(() => navigation.navigate("Menu", { url: MENU_URL, venueName: "Bar Lanterne" }));
  return { navigation, goBack };
}

function followLink(url) {
  fireEvent(screen.getByTestId("web-view"), "navigationStateChange", { url, canGoBack: true });
}

function pressAndroidBack() {
  act(() => DeviceEventEmitter.emit("hardwareBackPress"));
}

test("the menu browser loads only http and https pages", () => {
  openMenu();
  const { onShouldStartLoadWithRequest } = screen.getByTestId("web-view").props;

  const loadedUrls = [WINE_URL, "tel:12345678", "file:///menu"].filter((url) =>
    onShouldStartLoadWithRequest({ url })
  );

  expect(loadedUrls).toEqual([WINE_URL]);
});

test("a menu opened offline says that it needs signal", () => {
  openMenu({ isOnline: false });

  expect(screen.getByText(/so it needs signal\.$/)).toBeOnTheScreen();
});

test("a menu that fails to load can be tried again", async () => {
  openMenu();
  fireEvent(screen.getByTestId("web-view"), "error");
  await screen.findByText("The menu didn't load");

  await pressControl("Try again");

  expect(screen.getByTestId("web-view")).toBeOnTheScreen();
});

test("Previous page goes back in the browser's history", async () => {
  const { goBack } = openMenu();
  followLink(WINE_URL);

  await pressControl("Previous page");

  expect(goBack).toHaveBeenCalledTimes(1);
});

if (Platform.OS === "android") {
  test("after a link, the back button shows the previous page instead of leaving", () => {
    const { navigation, goBack } = openMenu();
    followLink(WINE_URL);

    pressAndroidBack();

    expect(goBack).toHaveBeenCalledTimes(1);
    expect(navigation.getCurrentRoute().name).toBe("Menu");
  });

  test("on the first page, the back button leaves the menu", () => {
    const { navigation } = openMenu();

    pressAndroidBack();

    expect(navigation.getCurrentRoute().name).toBe("Offer");
  });
}
