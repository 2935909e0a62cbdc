import { fileURLToPath } from "node:url";
import { createCanvas, GlobalFonts } from "@napi-rs/canvas";

const FONT_FILES = {
  heading: "bricolage-grotesque/700Bold/BricolageGrotesque_700Bold.ttf",
  bold: "figtree/700Bold/Figtree_700Bold.ttf",
  medium: "figtree/500Medium/Figtree_500Medium.ttf",
  italic: "figtree/500Medium_Italic/Figtree_500Medium_Italic.ttf"
};

for (const [fontName, fontFile] of Object.entries(FONT_FILES)) {
  const path = fileURLToPath(import.meta.resolve(`@expo-google-fonts/${fontFile}`));
  if (!GlobalFonts.registerFromPath(path, `map-${fontName}`))
    throw new Error(`the font file ${path} could not be loaded`);
}

const measuringContext = createCanvas(1, 1).getContext("2d");

/** Returns the canvas `font` value for a key of FONT_FILES. */
export function formatFont(fontName, size) {
  return `${size}px map-${fontName}`;
}

export function measureTextWidth(text, font) {
  measuringContext.font = font;
  return measuringContext.measureText(text).width;
}
