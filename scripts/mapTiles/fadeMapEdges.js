import { MAP_EXTENT, projectBounds } from "@fyraften/domain";

// In world units: about 1 km.
const FADE_WIDTH = 750;
const EXTENT = projectBounds(MAP_EXTENT);

/** The world rectangle outside of which the map fades. */
export const FADE_RECTANGLE = {
  left: EXTENT.left + FADE_WIDTH,
  top: EXTENT.top + FADE_WIDTH,
  right: EXTENT.right - FADE_WIDTH,
  bottom: EXTENT.bottom - FADE_WIDTH
};

/** Blends the edge of the geodata into the land colour, which the app shows beyond the tiles. */
export function fadeMapEdges({ context, palette, toTilePoint, tileSize }) {
  const innerTopLeft = toTilePoint({ x: FADE_RECTANGLE.left, y: FADE_RECTANGLE.top });
  const innerBottomRight = toTilePoint({ x: FADE_RECTANGLE.right, y: FADE_RECTANGLE.bottom });
  const outerTopLeft = toTilePoint({ x: EXTENT.left, y: EXTENT.top });
  const outerBottomRight = toTilePoint({ x: EXTENT.right, y: EXTENT.bottom });
  const gradientLines = [
    [innerTopLeft.x, 0, outerTopLeft.x, 0],
    [0, innerTopLeft.y, 0, outerTopLeft.y],
    [innerBottomRight.x, 0, outerBottomRight.x, 0],
    [0, innerBottomRight.y, 0, outerBottomRight.y]
  ];

  for (const gradientLine of gradientLines) {
    const gradient = context.createLinearGradient(...gradientLine);
    gradient.addColorStop(0, `${palette.land}00`);
    gradient.addColorStop(1, palette.land);
    context.fillStyle = gradient;
    context.fillRect(0, 0, tileSize, tileSize);
  }
}
