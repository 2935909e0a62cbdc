import { createHash } from "node:crypto";
import sharp from "sharp";

const PORTRAIT_SIDE = 640;
const BACKGROUND_COLORS = ["#F5D799", "#8FD3C1", "#D3C2F2", "#F5B7A6", "#B3CEF0"];
const SKIN_COLORS = [
  { face: "#F0BC98", neck: "#DFA37D" },
  { face: "#F7D2B8", neck: "#E8B898" },
  { face: "#D9A074", neck: "#C4875B" },
  { face: "#B5784F", neck: "#9D633E" },
  { face: "#86553A", neck: "#70432C" }
];
const HAIR_COLORS = ["#7A3A2C", "#2A1F2B", "#4A3024", "#C08A3E", "#B5532F", "#77717F"];
const CLOTHING_COLORS = ["#2F7F72", "#2A1740", "#C9523F", "#3F5FA8"];

// Paths are in a 200 by 200 box. `back` is drawn behind the head and `front` over it.
const HAIR_STYLES = {
  long: {
    back: "M52 150V84a48 50 0 0 1 96 0v66z",
    front: "M64 92c0-28 14-44 36-44s36 16 36 44c-16-3-29-11-36-22c-7 11-20 19-36 22z"
  },
  bob: {
    back: "M53 116V86a47 48 0 0 1 94 0v30a14 14 0 0 1-14 14H67a14 14 0 0 1-14-14z",
    front: "M63 82c2-24 16-36 37-36s35 12 37 36z"
  },
  bun: {
    back: "M82 36a18 18 0 1 1 36 0a18 18 0 1 1-36 0z",
    front: "M64 96c-5-32 11-52 36-52s41 20 36 52c-6-12-12-20-22-26c-12 12-32 18-50 26z"
  },
  curls: {
    back: "M58 116a17 17 0 0 1-10-28a18 18 0 0 1 8-30a20 20 0 0 1 27-19a22 22 0 0 1 34 0a20 20 0 0 1 27 19a18 18 0 0 1 8 30a17 17 0 0 1-10 28z",
    front:
      "M64 84c0-24 14-36 36-36s36 12 36 36a14 14 0 0 1-21-10a19 19 0 0 1-30 0a14 14 0 0 1-21 10z"
  },
  short: {
    back: "",
    front:
      "M64 96c-7-34 11-54 37-54c25 0 42 18 35 54c-4-8-7-15-8-23c-18 4-40 3-55-2c-1 9-4 17-9 25z"
  },
  quiff: {
    back: "",
    front:
      "M64 96c-6-22-2-38 10-44c8-14 34-18 58-14c0 5-1 9-4 13c11 9 12 26 8 45c-5-9-8-16-9-25c-16 5-38 4-53 1c-1 9-5 16-10 24z"
  }
};
const OUTFITS = {
  apron: (color) => `
    <path d="M30 200c0-32 22-48 52-50h36c30 2 52 18 52 50z" fill="#FFFFFF"/>
    <path d="M72 152l9-2v22h38v-22l9 2l6 48H66z" fill="${color}"/>`,
  chefJacket: (color) => `
    <path d="M30 200c0-32 22-48 52-50h36c30 2 52 18 52 50z" fill="#FFFFFF"/>
    <path d="M88 180h0M112 180h0M88 193h0M112 193h0" stroke="${color}" stroke-width="6" stroke-linecap="round"/>`,
  waistcoat: (color) => `
    <path d="M30 200c0-32 22-48 52-50h36c30 2 52 18 52 50z" fill="#FFFFFF"/>
    <path d="M60 155l20-5l20 42l20-42l20 5l2 45H58z" fill="${color}"/>`,
  sweater: (color) => `<path d="M30 200c0-32 22-48 52-50h36c30 2 52 18 52 50z" fill="${color}"/>`
};
const BEARD = "M66 98c3 10 9 15 17 15c7-5 27-5 34 0c8 0 14-5 17-15c2 26-12 42-34 42s-36-16-34-42z";
const GLASSES = `
  <g fill="none" stroke="#2A1740" stroke-width="2.6">
    <circle cx="85" cy="96" r="10"/><circle cx="115" cy="96" r="10"/><path d="M95 95q5-3 10 0"/>
  </g>`;

/** Returns a flat, drawn portrait as a JPEG buffer. `seed` picks whatever `traits` leaves out. */
export function drawPortrait(seed, traits = {}) {
  const svg = buildPortraitSvg({ ...pickTraits(seed), ...traits });
  return sharp(Buffer.from(svg)).jpeg({ quality: 92 }).toBuffer();
}

function pickTraits(seed) {
  const bytes = createHash("sha256").update(String(seed)).digest();
  const pickOption = (options, byteIndex) => options[bytes[byteIndex] % options.length];
  return {
    backgroundColor: pickOption(BACKGROUND_COLORS, 0),
    skinIndex: bytes[1] % SKIN_COLORS.length,
    hairColor: pickOption(HAIR_COLORS, 2),
    hairStyle: pickOption(Object.keys(HAIR_STYLES), 3),
    outfit: pickOption(Object.keys(OUTFITS), 4),
    clothingColor: pickOption(CLOTHING_COLORS, 5),
    hasGlasses: bytes[6] % 5 === 0,
    hasBeard: false
  };
}

function buildPortraitSvg(traits) {
  const { face, neck } = SKIN_COLORS[traits.skinIndex];
  const hair = HAIR_STYLES[traits.hairStyle];
  const hasVisibleEars = ["bun", "short", "quiff"].includes(traits.hairStyle);

  return `<svg xmlns="http://www.w3.org/2000/svg" width="${PORTRAIT_SIDE}" height="${PORTRAIT_SIDE}" viewBox="0 0 200 200">
    <rect width="200" height="200" fill="${traits.backgroundColor}"/>
    <path d="${hair.back}" fill="${traits.hairColor}"/>
    ${OUTFITS[traits.outfit](traits.clothingColor)}
    <path d="M87 120h26v31a13 13 0 0 1-26 0z" fill="${neck}"/>
    ${hasVisibleEars ? `<path d="M65 100h0M135 100h0" stroke="${neck}" stroke-width="14" stroke-linecap="round"/>` : ""}
    <ellipse cx="100" cy="94" rx="34" ry="41" fill="${face}"/>
    ${traits.hasBeard ? `<path d="${BEARD}" fill="${traits.hairColor}"/>` : ""}
    <path d="${hair.front}" fill="${traits.hairColor}"/>
    ${traits.hasGlasses ? GLASSES : ""}
  </svg>`;
}
