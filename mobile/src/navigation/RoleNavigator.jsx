import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useEffect, useMemo, useState } from "react";
import { useServices } from "../state/ServicesContext";
import { useAccount, useActiveView, useSession } from "../state/session/SessionProvider";
import { MEMBERSHIP_VIEW } from "../state/session/views";
import { usePalette } from "../theme/usePalette";
import { BRANCHES, getBranchName } from "./branches";

const Stack = createNativeStackNavigator();
const SCREEN_OPTIONS = { headerShown: false };

/** Mounts only the branch of the current role, and starts it afresh when the role changes. */
export function RoleNavigator({ pendingLink }) {
  const status = useSession((session) => session.status);
  const selectView = useSession((session) => session.selectView);
  const account = useAccount();
  const view = useActiveView();
  const branchName = getBranchName({ status, account, view });

  // Every link leads to a member's screen.
  const isLinkInOtherView =
    pendingLink.route && branchName !== "member" && account?.access.memberStatus === "active";
  useEffect(() => {
    if (isLinkInOtherView) selectView(MEMBERSHIP_VIEW);
  }, [isLinkInOtherView, selectView]);

  return (
    <BranchNavigator
      key={`${branchName}:${view?.venueId}`}
      routes={BRANCHES[branchName]}
      linkRoute={branchName === "member" ? pendingLink.route : null}
      onLinkOpened={pendingLink.clear}
    />
  );
}

function BranchNavigator({ routes, linkRoute, onLinkOpened }) {
  const { splashScreen } = useServices();
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  const { background } = usePalette();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
    [background]
  );

  useEffect(() => {
    if (!isReady || !linkRoute) return;
    navigationRef.navigate(linkRoute.name, linkRoute.params);
    onLinkOpened();
  }, [isReady, linkRoute, navigationRef, onLinkOpened]);

  function handleReady() {
    setIsReady(true);
    splashScreen.hide();
  }

  return (
    <NavigationContainer ref={navigationRef} theme={theme} onReady={handleReady}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        {Object.entries(routes).map(([name, screenProps]) => (
          <Stack.Screen key={name} name={name} {...screenProps} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
