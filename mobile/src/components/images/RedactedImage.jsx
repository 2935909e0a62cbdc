import { YStack } from "@tamagui/stacks";
import { RemoteImage } from "../base/RemoteImage";

/** Draws the local image at `uri` in `size`, with `boxes` over it as the server will paint them. */
export function RedactedImage({ uri, size, boxes }) {
  return (
    <YStack {...size} pointerEvents="none">
      <RemoteImage imageUrl={uri} cachePolicy="none" contentFit="fill" allowDownscaling={false} />
      {boxes.map((box, index) => (
        <YStack key={index} {...getBoxFrame(box, size)} backgroundColor="redaction" />
      ))}
    </YStack>
  );
}

/** Returns the absolute position of `box` on an image of `size`, grown by `margin` on each side. */
export function getBoxFrame(box, size, margin = 0) {
  return {
    position: "absolute",
    left: box.x * size.width - margin,
    top: box.y * size.height - margin,
    width: box.width * size.width + 2 * margin,
    height: box.height * size.height + 2 * margin
  };
}
