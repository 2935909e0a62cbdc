// Draws the app icons and splash images into mobile/assets/brand.
import { mkdirSync, writeFileSync } from "node:fs";
import { createRequire } from "node:module";
import { join } from "node:path";
import { createCanvas, GlobalFonts } from "@napi-rs/canvas";
import { FONT_FAMILIES, PALETTES } from "../mobile/src/theme/designTokens.js";

const SIZE = 1024;
const OUTPUT_DIRECTORY = join(import.meta.dirname, "../mobile/assets/brand");
const FONT_PATH = createRequire(import.meta.url).resolve(
  "@expo-google-fonts/bricolage-grotesque/700Bold/BricolageGrotesque_700Bold.ttf"
);
const { light, dark, night } = PALETTES;

// Android masks an adaptive icon, and a splash image, to a circle of about 60% of its width.
const ASSETS = {
  icon: { text: "f", fontSize: 860, color: light.background, backgroundColor: night.background },
  "icon-dark": {
    text: "f",
    fontSize: 860,
    color: dark.foreground,
    backgroundColor: dark.background
  },
  "adaptive-icon": { text: "f", fontSize: 520, color: light.background },
  "adaptive-icon-monochrome": { text: "f", fontSize: 520, color: "#FFFFFF", dotColor: "#FFFFFF" },
  splash: { text: "fyraften", fontSize: 216, color: light.foreground },
  "splash-dark": { text: "fyraften", fontSize: 216, color: dark.foreground }
};

GlobalFonts.registerFromPath(FONT_PATH, FONT_FAMILIES.heading);
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const [name, asset] of Object.entries(ASSETS)) {
  writeFileSync(join(OUTPUT_DIRECTORY, `${name}.png`), await drawMark(asset));
}

function drawMark({ text, fontSize, color, backgroundColor, dotColor = light.live }) {
  const canvas = createCanvas(SIZE, SIZE);
  const context = canvas.getContext("2d");
  if (backgroundColor) {
    context.fillStyle = backgroundColor;
    context.fillRect(0, 0, SIZE, SIZE);
  }

  context.font = `${fontSize}px ${FONT_FAMILIES.heading}`;
  const { width, actualBoundingBoxAscent } = context.measureText(text);
  const dotRadius = fontSize * 0.125;
  const left = (SIZE - width - 2.1 * dotRadius) / 2;
  const baseline = (SIZE + actualBoundingBoxAscent) / 2;
  context.fillStyle = color;
  context.fillText(text, left, baseline);

  context.fillStyle = dotColor;
  context.arc(left + width + 1.1 * dotRadius, baseline - dotRadius, dotRadius, 0, 2 * Math.PI);
  context.fill();
  return canvas.encode("png");
}
