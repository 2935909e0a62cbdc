import { registerRootComponent } from "expo";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { App } from "./App";

export function registerApp(services) {
  registerRootComponent(function PhoneApp() {
    return (
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <App services={services} />
      </SafeAreaProvider>
    );
  });
}
