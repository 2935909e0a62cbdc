import { getMapResolution, getTileRectangle, TILE_SIZE } from "@fyraften/domain";
import { createCanvas } from "@napi-rs/canvas";
import { fadeMapEdges } from "./fadeMapEdges.js";
import { doRectanglesOverlap, getLongerSide } from "./geometry.js";
import { GEOMETRY_RULES, STATION_RADIUS } from "./mapStyle.js";

const PIXELS_PER_POINT = 2;
// In points. A line or a halo reaches this far beyond its own rectangle at most.
const STROKE_MARGIN = 10;
const HALO_WIDTH = 3;

/** Returns a canvas with `tile` drawn in `palette`. `labels` come from placeLabels. */
export function drawTile({ tile, layers, labels, palette }) {
  const canvas = createCanvas(TILE_SIZE * PIXELS_PER_POINT, TILE_SIZE * PIXELS_PER_POINT);
  const context = canvas.getContext("2d");
  const resolution = getMapResolution(tile.zoom);
  const rectangle = getTileRectangle(tile);
  // The canvas computes in 32-bit floats, which are too coarse for world coordinates.
  const toTilePoint = ({ x, y }) => ({
    x: (x - rectangle.left) / resolution,
    y: (y - rectangle.top) / resolution
  });

  context.scale(PIXELS_PER_POINT, PIXELS_PER_POINT);
  context.lineCap = "round";
  context.lineJoin = "round";
  context.fillStyle = palette.land;
  context.fillRect(0, 0, TILE_SIZE, TILE_SIZE);

  for (const rule of GEOMETRY_RULES.filter((rule) => isRuleShown(rule, tile.zoom))) {
    const minSize = rule.minSizes?.[tile.zoom] ?? 0;
    const shapes = layers[rule.layer]
      .filter((feature) =>
        doRectanglesOverlap(feature.rectangle, rectangle, STROKE_MARGIN * resolution)
      )
      .filter((feature) => feature.structure !== "tunnel")
      .filter((feature) => !rule.classes || rule.classes.includes(feature.class))
      .filter((feature) => getLongerSide(feature.rectangle) >= minSize * resolution)
      .map((feature) => feature.lines.map((line) => line.map(toTilePoint)));
    drawShapes(context, shapes, palette[rule.color], rule.widths?.[tile.zoom]);
  }
  fadeMapEdges({ context, palette, toTilePoint, tileSize: TILE_SIZE });
  drawLabels({ context, tile, labels, palette });
  return canvas;
}

function isRuleShown({ widths, minZoom = 0 }, zoom) {
  return widths ? zoom in widths : zoom >= minZoom;
}

function drawShapes(context, shapes, color, lineWidth) {
  context.fillStyle = color;
  context.strokeStyle = color;
  context.lineWidth = lineWidth ?? 1;
  for (const lines of shapes) {
    context.beginPath();
    for (const [start, ...points] of lines) {
      context.moveTo(start.x, start.y);
      for (const { x, y } of points) context.lineTo(x, y);
    }
    if (lineWidth) context.stroke();
    else context.fill("evenodd");
  }
}

function drawLabels({ context, tile, labels, palette }) {
  const left = tile.column * TILE_SIZE;
  const top = tile.row * TILE_SIZE;
  const tileRectangle = { left, top, right: left + TILE_SIZE, bottom: top + TILE_SIZE };
  context.textAlign = "center";
  context.lineWidth = HALO_WIDTH;

  for (const { text, style, font, size, x, y, angle, dot, rectangle } of labels) {
    if (!doRectanglesOverlap(rectangle, tileRectangle, STROKE_MARGIN)) continue;
    context.strokeStyle = palette[style.haloColor ?? "land"];

    if (dot) {
      context.beginPath();
      context.arc(dot.x - left, dot.y - top, STATION_RADIUS, 0, 2 * Math.PI);
      context.fillStyle = palette.station;
      context.stroke();
      context.fill();
    }

    const baselineOffset = size / 3;
    context.save();
    context.translate(x - left, y - top);
    context.rotate(angle);
    context.font = font;
    context.fillStyle = palette[style.color];
    context.strokeText(text, 0, baselineOffset);
    context.fillText(text, 0, baselineOffset);
    context.restore();
  }
}
