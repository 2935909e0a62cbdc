import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { createCanvas, loadImage } from "@napi-rs/canvas";

const COLUMN_COUNT = 5;
const GAP = 16;
const CAPTION_HEIGHT = 24;

const SHEET_VARIANTS = {
  390: ["light-390", "dark-390"],
  320: ["light-320", "dark-320"],
  "large-text": ["large-text-390"]
};

/** Writes contact sheets with a column for each capture and a row for each variant. */
export async function writeContactSheets(captures, outputDirectory) {
  const paths = [];
  for (const [sheetName, variantNames] of Object.entries(SHEET_VARIANTS)) {
    const rows = variantNames
      .map((variantName) => captures.filter((capture) => capture.variantName === variantName))
      .filter((row) => row.length > 0);

    for (let index = 0; index < rows[0]?.length; index += COLUMN_COUNT) {
      const path = join(outputDirectory, `sheet-${sheetName}-${index / COLUMN_COUNT + 1}.png`);
      writeFileSync(
        path,
        await drawSheet(rows.map((row) => row.slice(index, index + COLUMN_COUNT)))
      );
      paths.push(path);
    }
  }
  return paths;
}

async function drawSheet(rows) {
  const { width, height } = await loadImage(rows[0][0].path);
  const rowHeight = height + CAPTION_HEIGHT + GAP;
  const canvas = createCanvas(rows[0].length * (width + GAP) + GAP, rows.length * rowHeight);
  const context = canvas.getContext("2d");
  context.fillStyle = "#CFC7DB";
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.fillStyle = "#2A1740";
  context.font = "bold 15px sans-serif";

  for (const [rowIndex, row] of rows.entries()) {
    for (const [columnIndex, { name, path }] of row.entries()) {
      const x = GAP + columnIndex * (width + GAP);
      context.fillText(name, x, rowIndex * rowHeight + 18);
      context.drawImage(await loadImage(path), x, rowIndex * rowHeight + CAPTION_HEIGHT);
    }
  }
  return canvas.encode("png");
}
