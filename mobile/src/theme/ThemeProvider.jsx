import { BricolageGrotesque_700Bold } from "@expo-google-fonts/bricolage-grotesque/700Bold";
import { Figtree_400Regular } from "@expo-google-fonts/figtree/400Regular";
import { Figtree_700Bold } from "@expo-google-fonts/figtree/700Bold";
import { useFonts } from "expo-font";
import { useColorScheme, View } from "react-native";
import { TamaguiProvider } from "tamagui/provider";
import { PALETTES } from "./designTokens";
import { tamaguiConfig } from "./tamaguiConfig";

export function ThemeProvider({ children }) {
  const themeName = useColorScheme() === "dark" ? "dark" : "light";
  const [areFontsLoaded, fontError] = useFonts({
    BricolageGrotesque_700Bold,
    Figtree_400Regular,
    Figtree_700Bold
  });
  if (!areFontsLoaded && !fontError) return null;

  return (
    <TamaguiProvider config={tamaguiConfig} defaultTheme={themeName}>
      {/* The native root view is white, and shows while one navigator replaces another. */}
      <View style={{ flex: 1, backgroundColor: PALETTES[themeName].background }}>{children}</View>
    </TamaguiProvider>
  );
}
