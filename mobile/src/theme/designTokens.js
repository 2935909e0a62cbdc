// Values only, with no imports, so that scripts and tests can load this file too.

const SHARED_COLORS = {
  live: "#63E2BE",
  highlight: "#FFD57A",
  onBright: "#2A1740",
  memberCard: "#2A1740",
  redaction: "#000000",
  scrim: "#160E2299"
};

const light = {
  ...SHARED_COLORS,
  background: "#FFFCF8",
  surface: "#FFFFFF",
  surfaceMuted: "#E2F7EE",
  foreground: "#2A1740",
  foregroundMuted: "#5E5570",
  primary: "#2A1740",
  onPrimary: "#FFFFFF",
  borderSubtle: "#E7E1EC",
  borderStrong: "#857A96",
  success: "#D6F0BE",
  onSuccess: "#22490F",
  warning: "#FFE3C2",
  onWarning: "#6E3A00",
  danger: "#FCDDE3",
  onDanger: "#931B38",
  neutral: "#E9E5EE",
  onNeutral: "#463D55"
};

const dark = {
  ...SHARED_COLORS,
  background: "#160E22",
  surface: "#211631",
  surfaceMuted: "#173634",
  foreground: "#F4EEFA",
  foregroundMuted: "#B7ACC8",
  primary: "#63E2BE",
  onPrimary: "#160E22",
  borderSubtle: "#372A4B",
  borderStrong: "#8B7FA0",
  success: "#25411A",
  onSuccess: "#D6F0BE",
  warning: "#4F3210",
  onWarning: "#FFE3C2",
  danger: "#54202F",
  onDanger: "#FFB8C6",
  neutral: "#2F2541",
  onNeutral: "#D9D2E4",
  scrim: "#000000B3"
};

// The member card and the Confirm screen, in both light and dark mode.
const night = {
  ...dark,
  background: SHARED_COLORS.memberCard,
  surface: "#3B2656",
  foreground: "#FFFFFF",
  foregroundMuted: "#CFC4E0",
  borderSubtle: "#4B3568",
  borderStrong: "#A395BA",
  neutral: "#4B3568"
};

// `day` stays light in dark mode, where Tamagui would let a nested "light" follow the system.
export const PALETTES = { light, dark, night, day: light };

/** The background and text colour of each status tone, as palette keys. */
export const STATUS_TONES = {
  live: { backgroundColor: "live", color: "onBright" },
  highlight: { backgroundColor: "highlight", color: "onBright" },
  success: { backgroundColor: "success", color: "onSuccess" },
  warning: { backgroundColor: "warning", color: "onWarning" },
  danger: { backgroundColor: "danger", color: "onDanger" },
  neutral: { backgroundColor: "neutral", color: "onNeutral" },
  plain: { backgroundColor: "surface", color: "foreground" }
};

export const AVATAR_COLORS = ["#F5D799", "#8FD3C1", "#D3C2F2", "#F5B7A6", "#B3CEF0"];

export const ILLUSTRATION_COLORS = {
  outline: "#2A1740",
  litWindow: "#FFE9A8",
  shopWindow: "#FFD57A",
  awningStripe: "#FFFCF8",
  skies: ["#3D2359", "#173F45", "#22335F"],
  facades: ["#EC7760", "#F5D799", "#7FA6DA", "#B9A3E3", "#F2A55A", "#F1E7DA", "#8FD3C1"],
  awnings: ["#63E2BE", "#E2503F", "#5B7FD0"]
};

export const RADII = { small: 8, input: 14, panel: 20, card: 28, round: 999 };

export const SIZES = { gutter: 20, outline: 2, divider: 1, touchTarget: 44, buttonHeight: 52 };

// Android selects a weight by family name, so each weight is its own family.
export const FONT_FAMILIES = {
  body: "Figtree_400Regular",
  bold: "Figtree_700Bold",
  heading: "BricolageGrotesque_700Bold"
};

export const TEXT_STYLES = {
  display: { font: "heading", fontSize: 38, lineHeight: 44 },
  title: { font: "heading", fontSize: 30, lineHeight: 34 },
  heading: { font: "heading", fontSize: 20, lineHeight: 26 },
  subhead: { font: "bold", fontSize: 16, lineHeight: 22 },
  body: { font: "body", fontSize: 15, lineHeight: 22 },
  bodyStrong: { font: "bold", fontSize: 15, lineHeight: 22 },
  label: { font: "bold", fontSize: 14, lineHeight: 20 },
  caption: { font: "body", fontSize: 13, lineHeight: 18 },
  captionStrong: { font: "bold", fontSize: 13, lineHeight: 18 },
  tag: { font: "bold", fontSize: 12, lineHeight: 16 }
};

// For text that is already large or sits in a fixed shape.
export const MAX_DISPLAY_FONT_SCALE = 1.3;

// For headings and button labels, whose words would break at a larger scale.
export const MAX_HEADING_FONT_SCALE = 1.6;
