import { XStack, YStack } from "@tamagui/stacks";
import { Platform } from "react-native";
import { SIZES } from "../../theme/designTokens";
import { AppText } from "./AppText";
import { useDevice } from "./DeviceContext";
import { Icon } from "./Icon";
import { PressableArea } from "./PressableArea";

const MAX_LABEL_FONT_SCALE = 1.15;
// The home indicator leaves the top of its inset free; Android's navigation bar fills all of it.
const INSET_OVERLAP = Platform.OS === "android" ? 0 : 8;

/** React Navigation's tab bar. A tab's options are `title`, `icon` and an optional `badgeCount`. */
export function TabBar({ state, descriptors, navigation, insets }) {
  const { haptics } = useDevice();

  function selectTab(route, isSelected) {
    const event = navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
    if (isSelected || event.defaultPrevented) return;
    haptics.playSelection();
    navigation.navigate(route.name);
  }

  return (
    <XStack
      role="tablist"
      paddingHorizontal={6}
      paddingBottom={Math.max(insets.bottom - INSET_OVERLAP, 4)}
      borderTopWidth={SIZES.divider}
      borderColor="borderSubtle"
      backgroundColor="background"
    >
      {state.routes.map((route, index) => {
        const { title, icon, badgeCount } = descriptors[route.key].options;
        const isSelected = index === state.index;
        return (
          <TabItem
            key={route.key}
            title={title}
            icon={icon}
            badgeCount={badgeCount}
            isSelected={isSelected}
            onPress={() => selectTab(route, isSelected)}
          />
        );
      })}
    </XStack>
  );
}

function TabItem({ title, icon, badgeCount, isSelected, onPress }) {
  return (
    <PressableArea
      role="tab"
      aria-label={badgeCount ? `${title}, ${badgeCount} waiting` : title}
      aria-selected={isSelected}
      style={{ flex: 1, alignItems: "center", gap: 2, paddingTop: 8, paddingBottom: 4 }}
      onPress={onPress}
    >
      <YStack
        width={56}
        height={32}
        alignItems="center"
        justifyContent="center"
        borderRadius="round"
        backgroundColor={isSelected ? "primary" : "background"}
      >
        <Icon icon={icon} size={22} color={isSelected ? "onPrimary" : "foregroundMuted"} />
        {badgeCount > 0 && (
          <YStack
            position="absolute"
            top={-4}
            right={0}
            minWidth={20}
            paddingHorizontal={4}
            borderRadius="round"
            borderWidth={SIZES.outline}
            borderColor="background"
            backgroundColor="highlight"
          >
            <AppText variant="tag" color="onBright" align="center" allowFontScaling={false}>
              {badgeCount > 99 ? "99+" : badgeCount}
            </AppText>
          </YStack>
        )}
      </YStack>
      <AppText
        variant="tag"
        color={isSelected ? "foreground" : "foregroundMuted"}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      >
        {title}
      </AppText>
    </PressableArea>
  );
}
