import { ILLUSTRATION_COLORS } from "../../theme/designTokens";
import { hashText, pickByHash } from "../../utils/hashText";

export const SCENE_WIDTH = 360;
export const GROUND_Y = 200;

const VENUE_HOUSE = { x: 115, width: 130, top: 66 };
const SIDE_HOUSES = [
  { x: -4, width: 58 },
  { x: 54, width: 61 },
  { x: 245, width: 61 },
  { x: 306, width: 58 }
];
const AWNING = { x: 111, y: 140, stripeWidth: 17.25, stripeCount: 8 };

// Each sign is drawn in a 24-unit square.
export const SIGN_PATHS = {
  restaurant: "M4 2v7a3 3 0 0 0 6 0V2M7 2v20M19 22V2c-3 1-4 4-4 7v4h4",
  bar: "M3 3h18l-9 10zM12 13v8M7 21h10",
  cafe: "M3 9h14v7a5 5 0 0 1-5 5H8a5 5 0 0 1-5-5zM17 10h2a3 3 0 0 1 0 6h-2M7 2v3M13 2v3",
  hotel: "M2 20h20M4 17a8 8 0 0 1 16 0zM12 9V5M9 5h6"
};

/**
 * Returns a row of house fronts as SVG path data, the same for the same `seed`. Shapes of one
 * colour share one path, which keeps the drawing at about a dozen native views.
 */
export function buildStreetScene(seed, skyTop) {
  const { skies, facades, awnings } = ILLUSTRATION_COLORS;
  const getFraction = (key) => (hashText(`${key}:${seed}:${key}`) % 997) / 997;
  const firstFacadeIndex = hashText(seed) % facades.length;

  const sideHouses = SIDE_HOUSES.map((house, index) => ({
    ...house,
    top: 88 + Math.round(getFraction(`top${index}`) * 30)
  }));
  const windows = [
    ...sideHouses.flatMap((house) => listWindows(house, 3, GROUND_Y - 8)),
    ...listWindows(VENUE_HOUSE, 5, AWNING.y)
  ];
  const isLit = (_, index) => getFraction(`window${index}`) < 0.45;

  return {
    skyColor: pickByHash(skies, seed),
    awningColor: pickByHash(awnings, `${seed}awning`),
    stars: Array.from({ length: 26 }, (_, index) => {
      const y = skyTop + getFraction(`starY${index}`) * (100 - skyTop);
      return `M${Math.round(getFraction(`starX${index}`) * SCENE_WIDTH)} ${Math.round(y)}h.1`;
    }).join(""),
    houses: [...sideHouses, VENUE_HOUSE].map((house, index) => ({
      color: facades[(firstFacadeIndex + index * 2) % facades.length],
      path: buildFacade(house, getFraction(`roof${index}`))
    })),
    litWindows: windows.filter(isLit).join(""),
    darkWindows: windows.filter((path, index) => !isLit(path, index)).join(""),
    evenStripes: buildStripes(0),
    oddStripes: buildStripes(1)
  };
}

function buildFacade({ x, width, top }, roofFraction) {
  const step = width / 5;
  const roofs = [
    `l${width / 2} -18l${width / 2} 18`,
    `l${step} -14h${step * 3}l${step} 14`,
    `h${step}v-9h${step}v-9h${step}v9h${step}v9h${step}`
  ];
  return `M${x} ${GROUND_Y + 4}V${top}${roofs[Math.floor(roofFraction * roofs.length)]}V${GROUND_Y + 4}z`;
}

function listWindows({ x, width, top }, columnCount, bottom) {
  const columnWidth = (width - 10) / columnCount;
  const windowWidth = Math.round(columnWidth * 0.52);
  const windowHeight = Math.round(windowWidth * 1.5);
  const rowHeight = windowHeight + 12;
  const rowCount = Math.floor((bottom - top - 6) / rowHeight);

  return Array.from({ length: rowCount * columnCount }, (_, index) => {
    const left = x + 5 + ((index % columnCount) + 0.5) * columnWidth - windowWidth / 2;
    const y = top + 11 + Math.floor(index / columnCount) * rowHeight;
    return `M${left.toFixed(1)} ${y}h${windowWidth}v${windowHeight}h${-windowWidth}z`;
  });
}

function buildStripes(firstIndex) {
  const { x, y, stripeWidth, stripeCount } = AWNING;
  return Array.from({ length: stripeCount / 2 }, (_, index) => {
    const left = x + (firstIndex + index * 2) * stripeWidth;
    return `M${left} ${y}h${stripeWidth}v11a${stripeWidth / 2} 7 0 0 1 ${-stripeWidth} 0z`;
  }).join("");
}
