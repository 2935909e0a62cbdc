import { createRequire } from "node:module";
import { createCanvas, GlobalFonts } from "@napi-rs/canvas";

const WIDTH = 840;
const HEIGHT = 1160;
const MARGIN = 70;
const VALUE_X = 300;
const COLORS = {
  paper: "#FFFFFF",
  text: "#22202A",
  label: "#6B6678",
  rule: "#D9D6E0",
  box: "#000"
};
const PAY_LINES = [
  ["Timeløn, 148 timer", "23.680,00"],
  ["Aften- og nattillæg", "2.146,00"],
  ["AM-bidrag 8 %", "-2.066,08"],
  ["A-skat 37 %", "-7.163,17"],
  ["ATP", "-99,00"],
  ["Til udbetaling", "16.497,75"]
];

const require = createRequire(import.meta.url);
for (const weight of ["400Regular", "700Bold"]) {
  const fontPath = require.resolve(`@expo-google-fonts/figtree/${weight}/Figtree_${weight}.ttf`);
  GlobalFonts.registerFromPath(fontPath, `Figtree${weight}`);
}

/** Returns an invented Danish payslip as a JPEG. `isCovered` blacks out the CPR number and pay. */
export function drawPayslip({ fullName, workplace, period, isCovered = true }) {
  const canvas = createCanvas(WIDTH, HEIGHT);
  const context = canvas.getContext("2d");
  drawRectangle(context, COLORS.paper, [0, 0, WIDTH, HEIGHT]);

  drawText(context, workplace, { y: 120, size: 46, isBold: true });
  drawText(context, `Lønseddel · ${period}`, { y: 176, size: 32, color: COLORS.label });
  drawRule(context, 216);

  const details = [
    ["Medarbejder", fullName],
    ["CPR-nr.", "000000-0000"],
    ["Arbejdsgiver", workplace],
    ["Periode", period]
  ];
  details.forEach(([label, value], index) => {
    const y = 286 + index * 60;
    drawText(context, label, { y, color: COLORS.label });
    drawText(context, value, { x: VALUE_X, y, isBold: true });
  });

  PAY_LINES.forEach(([label, amount], index) => {
    const y = 600 + index * 76;
    const isBold = index === PAY_LINES.length - 1;
    drawRule(context, y - 48);
    drawText(context, label, { y, isBold });
    drawText(context, amount, { x: WIDTH - MARGIN, y, isBold, align: "right" });
  });
  drawText(context, "Eksempel. Ikke en rigtig lønseddel.", {
    y: 1090,
    size: 22,
    color: COLORS.label
  });

  if (isCovered) {
    drawRectangle(context, COLORS.box, [VALUE_X - 10, 312, 240, 48]);
    drawRectangle(context, COLORS.box, [600, 564, 184, 436]);
  }
  return canvas.encode("jpeg");
}

function drawText(
  context,
  text,
  { x = MARGIN, y, size = 30, isBold = false, color = COLORS.text, align = "left" }
) {
  context.font = `${size}px ${isBold ? "Figtree700Bold" : "Figtree400Regular"}`;
  context.fillStyle = color;
  context.textAlign = align;
  context.fillText(text, x, y);
}

function drawRule(context, y) {
  drawRectangle(context, COLORS.rule, [MARGIN, y, WIDTH - 2 * MARGIN, 2]);
}

function drawRectangle(context, color, bounds) {
  context.fillStyle = color;
  context.fillRect(...bounds);
}
