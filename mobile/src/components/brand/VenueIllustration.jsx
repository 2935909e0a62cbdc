import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { G, Path } from "react-native-svg";
import { ILLUSTRATION_COLORS } from "../../theme/designTokens";
import { buildStreetScene, GROUND_Y, SCENE_WIDTH, SIGN_PATHS } from "./buildStreetScene";

// The tall variant is for a hero picture: a closer view under a high sky, with room for the moon.
const VIEW_BOXES = {
  wide: { left: 0, top: 36, width: SCENE_WIDTH },
  tall: { left: 58, top: -70, width: 244 }
};
const MOON_PATH = "M252 -8a16 16 0 1 0 17 22a14 14 0 0 1 -17 -22z";

/** Fills its parent with Copenhagen house fronts at night, varied by `seed`, with a `kind` sign. */
export const VenueIllustration = memo(function VenueIllustration({
  seed,
  kind,
  variant = "wide",
  hasMoon = false
}) {
  const { left, top, width } = VIEW_BOXES[variant];
  const scene = buildStreetScene(seed, top);
  const { outline, litWindow, shopWindow, awningStripe } = ILLUSTRATION_COLORS;

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { backgroundColor: scene.skyColor }]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`${left} ${top} ${width} ${GROUND_Y - top}`}
        preserveAspectRatio="xMidYMax slice"
      >
        <Path
          d={scene.stars}
          stroke={awningStripe}
          strokeWidth={1.8}
          strokeLinecap="round"
          opacity={0.75}
        />
        {hasMoon && <Path d={MOON_PATH} fill={litWindow} />}
        <G stroke={outline} strokeWidth={2} strokeLinejoin="round" strokeLinecap="round">
          {scene.houses.map(({ path, color }, index) => (
            <Path key={index} d={path} fill={color} />
          ))}
          <Path d={scene.litWindows} fill={litWindow} />
          <Path d={`${scene.darkWindows}M210 150h23v54h-23z`} fill={outline} />
          <Path d="M125 150h77v43h-77z" fill={shopWindow} />
          <Path d={scene.evenStripes} fill={scene.awningColor} />
          <Path d={scene.oddStripes} fill={awningStripe} />
          <Path d={SIGN_PATHS[kind]} fill="none" transform="translate(151.5 164)" />
        </G>
      </Svg>
    </View>
  );
});
