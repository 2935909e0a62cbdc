import { XStack, YStack } from "@tamagui/stacks";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import { useState } from "react";
import { ScrollView, useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { MAX_DISPLAY_FONT_SCALE, RADII, SIZES } from "../../theme/designTokens";
import { usePalette } from "../../theme/usePalette";
import { AppText } from "../base/AppText";
import { IconButton } from "../base/IconButton";
import { ScreenLayout } from "../base/ScreenLayout";
import { VenuePhoto } from "../brand/VenuePhoto";
import { StatusBarScrim } from "../layout/StatusBarScrim";

const BAR_PADDING = 8;
const PHOTO_TO_WINDOW_HEIGHT_RATIO = 0.23;
// Lifts the illustration's shop front clear of the content that overlaps it.
const ILLUSTRATION_BOTTOM_INSET = RADII.card - 4;

/**
 * A screen whose content scrolls under the photo of `venue`. The bar with the back button and
 * `trailing` becomes opaque and shows the venue's name once the photo has scrolled away.
 */
export function VenueHeroLayout({ venue, onBack, trailing, footer, children }) {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const photoHeight = insets.top + useWindowDimensions().height * PHOTO_TO_WINDOW_HEIGHT_RATIO;
  const barHeight = insets.top + SIZES.touchTarget + 2 * BAR_PADDING;
  const [isCollapsed, setIsCollapsed] = useState(false);

  function handleScroll({ nativeEvent }) {
    setIsCollapsed(nativeEvent.contentOffset.y > photoHeight - RADII.card - barHeight);
  }

  return (
    <ScreenLayout
      isFullBleed
      isScrollable={false}
      statusBarStyle={isCollapsed ? undefined : "light"}
      footer={footer}
    >
      <XStack
        position="absolute"
        zIndex={1}
        top={0}
        left={0}
        right={0}
        pointerEvents={isCollapsed ? "auto" : "box-none"}
        alignItems="center"
        justifyContent="space-between"
        gap={12}
        paddingHorizontal="gutter"
        paddingTop={insets.top + BAR_PADDING}
        paddingBottom={BAR_PADDING}
        borderBottomWidth={SIZES.divider}
        borderColor={isCollapsed ? "borderSubtle" : "transparent"}
        backgroundColor={isCollapsed ? "background" : "transparent"}
      >
        <IconButton icon={ArrowLeft} label="Back" onPress={() => onBack()} />
        {isCollapsed && (
          <AppText
            variant="subhead"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
          >
            {venue.name}
          </AppText>
        )}
        {trailing}
      </XStack>
      <ScrollView onScroll={handleScroll} scrollEventThrottle={32}>
        <YStack
          height={photoHeight}
          paddingBottom={venue.photoUrl ? 0 : ILLUSTRATION_BOTTOM_INSET}
          backgroundColor="memberCard"
        >
          <VenuePhoto venue={venue} flex={1}>
            <StatusBarScrim color={palette.memberCard} opacity={0.75} />
          </VenuePhoto>
        </YStack>
        <YStack
          gap={16}
          marginTop={-RADII.card}
          padding="gutter"
          paddingBottom={footer ? SIZES.gutter : SIZES.gutter + insets.bottom}
          borderTopLeftRadius="card"
          borderTopRightRadius="card"
          backgroundColor="background"
        >
          {children}
        </YStack>
      </ScrollView>
    </ScreenLayout>
  );
}
