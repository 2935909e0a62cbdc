import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useReducedMotion } from "react-native-reanimated";
import { TabBar } from "../components/base/TabBar";

const Tab = createBottomTabNavigator();

/** `tabs` maps each route name to `{ component, title, icon, badgeCount? }`. */
export function RoleTabs({ tabs }) {
  const animation = useReducedMotion() ? "none" : "fade";

  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, animation }}
    >
      {Object.entries(tabs).map(([name, { component, ...options }]) => (
        <Tab.Screen key={name} name={name} component={component} options={options} />
      ))}
    </Tab.Navigator>
  );
}
