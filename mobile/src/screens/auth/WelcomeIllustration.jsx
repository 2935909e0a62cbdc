import { YStack } from "@tamagui/stacks";
import { useState } from "react";
import { VenueIllustration } from "../../components/brand/VenueIllustration";

const SEED = "welcome-33";
// In a wider frame the tall variant's roofs, or its moon, would reach the status bar.
const MAX_TALL_ASPECT_RATIO = 1.4;
const MAX_MOON_ASPECT_RATIO = 1.06;

/** The street above the Welcome form. It takes whatever height the form leaves. */
export function WelcomeIllustration({ venueKind, minHeight }) {
  const [aspectRatio, setAspectRatio] = useState(1);

  function handleLayout({ nativeEvent: { layout } }) {
    setAspectRatio(layout.width / layout.height);
  }

  return (
    <YStack flexGrow={1} minHeight={minHeight} onLayout={handleLayout}>
      <VenueIllustration
        seed={SEED}
        kind={venueKind}
        variant={aspectRatio > MAX_TALL_ASPECT_RATIO ? "wide" : "tall"}
        hasMoon={aspectRatio <= MAX_MOON_ASPECT_RATIO}
      />
    </YStack>
  );
}
