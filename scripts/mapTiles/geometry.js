const INTERIOR_SAMPLE_COUNT = 16;

export function getBoundingRectangle(points) {
  const rectangle = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const { x, y } of points) {
    rectangle.left = Math.min(rectangle.left, x);
    rectangle.top = Math.min(rectangle.top, y);
    rectangle.right = Math.max(rectangle.right, x);
    rectangle.bottom = Math.max(rectangle.bottom, y);
  }
  return rectangle;
}

export function doRectanglesOverlap(first, second, margin = 0) {
  return (
    first.left - margin < second.right &&
    first.right + margin > second.left &&
    first.top - margin < second.bottom &&
    first.bottom + margin > second.top
  );
}

export function getLongerSide({ left, top, right, bottom }) {
  return Math.max(right - left, bottom - top);
}

export function getDistance(from, to) {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

export function getSegmentDistance(point, start, end) {
  const dx = end.x - start.x;
  const dy = end.y - start.y;
  const projection = ((point.x - start.x) * dx + (point.y - start.y) * dy) / (dx * dx + dy * dy);
  return getDistance(
    point,
    interpolatePoint(start, end, Math.min(Math.max(projection || 0, 0), 1))
  );
}

export function interpolatePoint(start, end, fraction) {
  return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
}

/** Returns points along `line`, `spacing` apart. */
export function resampleLine(line, spacing) {
  const samples = [];
  let offset = 0;
  for (let index = 1; index < line.length; index++) {
    const length = getDistance(line[index - 1], line[index]);
    for (; offset < length; offset += spacing)
      samples.push(interpolatePoint(line[index - 1], line[index], offset / length));
    offset -= length;
  }
  return samples;
}

/** Joins the lines that share an end point, since geodata splits a street at each junction. */
export function joinLines(lines, tolerance) {
  const remainingLines = [...lines];
  const joinedLines = [];

  function extendEnd(line) {
    const touchesEnd = (point) => getDistance(point, line.at(-1)) <= tolerance;
    const index = remainingLines.findIndex(
      (next) => touchesEnd(next[0]) || touchesEnd(next.at(-1))
    );
    if (index < 0) return line;
    const [next] = remainingLines.splice(index, 1);
    return extendEnd([...line, ...(touchesEnd(next[0]) ? next : next.toReversed())]);
  }

  while (remainingLines.length > 0)
    joinedLines.push(extendEnd(extendEnd(remainingLines.pop()).toReversed()));
  return joinedLines;
}

/** Returns the sampled point `{ x, y, clearance }` inside `ring` that is farthest from its edge. */
export function findInteriorPoint(ring) {
  const { left, top, right, bottom } = getBoundingRectangle(ring);
  let best = { ...ring[0], clearance: 0 };
  for (let row = 1; row < INTERIOR_SAMPLE_COUNT; row++) {
    for (let column = 1; column < INTERIOR_SAMPLE_COUNT; column++) {
      const point = {
        x: left + ((right - left) * column) / INTERIOR_SAMPLE_COUNT,
        y: top + ((bottom - top) * row) / INTERIOR_SAMPLE_COUNT
      };
      const clearance = isInsideRing(point, ring) ? getEdgeDistance(point, ring) : 0;
      if (clearance > best.clearance) best = { ...point, clearance };
    }
  }
  return best;
}

function getEdgeDistance(point, ring) {
  return Math.min(...ring.map((end, index) => getSegmentDistance(point, ring.at(index - 1), end)));
}

// Even-odd rule, with a ray to the right of the point.
function isInsideRing({ x, y }, ring) {
  const crossedEdges = ring.filter((end, index) => {
    const start = ring.at(index - 1);
    if (start.y > y === end.y > y) return false;
    return x < interpolatePoint(start, end, (y - start.y) / (end.y - start.y)).x;
  });
  return crossedEdges.length % 2 === 1;
}
