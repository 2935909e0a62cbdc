import { YStack } from "@tamagui/stacks";
import { useState } from "react";
import { VenueIllustration } from "../../components/brand/VenueIllustration";

const SEED = "welcome-33";
// In a wider frame the tall variant's roofs would reach the status bar.
const MAX_TALL_ASPECT_RATIO = 1.4;

/** The street above the Welcome form. It takes whatever height the form leaves. */
export function WelcomeIllustration({ venueKind, minHeight }) {
  const [variant, setVariant] = useState("tall");

  function handleLayout({ nativeEvent: { layout } }) {
    setVariant(layout.width > layout.height * MAX_TALL_ASPECT_RATIO ? "wide" : "tall");
  }

  return (
    <YStack flexGrow={1} minHeight={minHeight} onLayout={handleLayout}>
      <VenueIllustration seed={SEED} kind={venueKind} variant={variant} />
    </YStack>
  );
}
