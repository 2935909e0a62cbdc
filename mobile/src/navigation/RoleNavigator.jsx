import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useMemo } from "react";
import { useServices } from "../state/ServicesContext";
import { useAccount, useActiveView, useSession } from "../state/session/SessionProvider";
import { usePalette } from "../theme/usePalette";
import { BRANCHES, getBranchName } from "./branches";

const Stack = createNativeStackNavigator();
const SCREEN_OPTIONS = { headerShown: false };

/** Mounts only the branch of the current role, and starts it afresh when the role changes. */
export function RoleNavigator() {
  const { splashScreen } = useServices();
  const status = useSession((session) => session.status);
  const view = useActiveView();
  const branchName = getBranchName({ status, account: useAccount(), view });
  const theme = useNavigationTheme();

  return (
    <NavigationContainer
      key={`${branchName}:${view?.venueId}`}
      theme={theme}
      onReady={splashScreen.hide}
    >
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        {Object.entries(BRANCHES[branchName]).map(([name, screenProps]) => (
          <Stack.Screen key={name} name={name} {...screenProps} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

function useNavigationTheme() {
  const { background } = usePalette();
  return useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
    [background]
  );
}
