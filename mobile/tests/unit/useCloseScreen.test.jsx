import { createNavigationContainerRef, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act, render } from "@testing-library/react-native";
import { useEffect } from "react";
import { useCloseScreen } from "../../src/screens/shared/useCloseScreen";

const Stack = createNativeStackNavigator();

function EmptyScreen() {
  return null;
}

function EditorScreen({ onRender }) {
  const closeScreen = useCloseScreen();
  useEffect(() => void onRender(closeScreen));
  return null;
}

function openEditor() {
  const navigation = createNavigationContainerRef();
  const onRender = jest.fn();
  render(
    <NavigationContainer ref={navigation}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="List" component={EmptyScreen} />
        <Stack.Screen name="Editor">{() => <EditorScreen onRender={onRender} />}</Stack.Screen>
        <Stack.Screen name="Profile" component={EmptyScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
  act(() => navigation.navigate("Editor"));
  return { navigation, closeEditor: onRender.mock.lastCall[0] };
}

test("the screen closes while it is on top", () => {
  const { navigation, closeEditor } = openEditor();

  act(closeEditor);

  expect(navigation.getCurrentRoute().name).toBe("List");
});

test("a screen that the user has left does not close the one opened since", () => {
  const { navigation, closeEditor } = openEditor();
  act(() => navigation.goBack());
  act(() => navigation.navigate("Profile"));

  act(closeEditor);

  expect(navigation.getCurrentRoute().name).toBe("Profile");
});
