import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useIsFocused } from "@react-navigation/native";
import { useThemeName } from "@tamagui/core";
import { YStack } from "@tamagui/stacks";
import { StatusBar } from "expo-status-bar";
import { useContext } from "react";
import { KeyboardAvoidingView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SIZES } from "../../theme/designTokens";
import { getFooterPadding } from "./getFooterPadding";
import { InputScrollView } from "./InputScrollView";
import { ScreenHeader } from "./ScreenHeader";
import { ToastArea } from "./ToastArea";
import { useIsKeyboardVisible } from "./useIsKeyboardVisible";

/**
 * The frame of every screen: safe areas, status bar, header, content and a `footer` for the main
 * action, all kept above the keyboard. Content scrolls inside the gutter; with `isScrollable`
 * false it fills the screen instead, for a list or a map. `isFullBleed` drops the gutter and the
 * top inset. Toasts appear above the footer; a screen with no header and with controls at the
 * bottom of its content sets `toastPosition` to "top". Wrap the layout in a Tamagui Theme to
 * change its palette.
 */
export function ScreenLayout({
  title,
  subtitle,
  onBack,
  headerTrailing,
  footer,
  isScrollable = true,
  isFullBleed = false,
  backgroundColor = "background",
  statusBarStyle,
  toastPosition = "bottom",
  scrollViewProps,
  children
}) {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const themeStatusBarStyle = useThemeName() === "light" ? "dark" : "light";
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const topInset = isFullBleed ? 0 : insets.top;
  const bottomInset = useIsKeyboardVisible() || isAboveTabBar ? 0 : insets.bottom;
  const contentBottomInset = footer ? 0 : bottomInset;
  const contentStyle = isFullBleed
    ? { flexGrow: 1, paddingBottom: contentBottomInset }
    : {
        flexGrow: 1,
        gap: 16,
        paddingHorizontal: SIZES.gutter,
        paddingBottom: contentBottomInset + 20
      };

  return (
    <YStack flex={1} backgroundColor={backgroundColor} paddingTop={topInset}>
      {isFocused && <StatusBar style={statusBarStyle ?? themeStatusBarStyle} />}
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        {Boolean(title || onBack) && (
          <ScreenHeader
            title={title}
            subtitle={subtitle}
            onBack={onBack}
            trailing={headerTrailing}
          />
        )}
        <ToastArea position={toastPosition} topInset={topInset} bottomInset={contentBottomInset}>
          {isScrollable ? (
            <InputScrollView contentContainerStyle={contentStyle} {...scrollViewProps}>
              {children}
            </InputScrollView>
          ) : (
            <YStack flex={1} minHeight={0} paddingBottom={isFullBleed ? 0 : contentBottomInset}>
              {children}
            </YStack>
          )}
        </ToastArea>
        {footer && (
          <YStack
            gap={8}
            paddingHorizontal="gutter"
            paddingTop={12}
            paddingBottom={getFooterPadding(bottomInset)}
            borderTopWidth={SIZES.divider}
            borderColor={backgroundColor === "background" ? "borderSubtle" : "transparent"}
          >
            {footer}
          </YStack>
        )}
      </KeyboardAvoidingView>
    </YStack>
  );
}
