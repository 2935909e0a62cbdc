import { isInsideCity } from "./cityBounds.js";

const MAX_TEXT_LENGTH = 2000;
const NUMBER = String.raw`\d{1,3}(?:[.,]\d+)?`;
// Captures sign, degrees, minutes, seconds and hemisphere. "Ø" and "V" are Danish for east and west.
const ANGLE = String.raw`(-?)(${NUMBER})(?: ?[°º](?: ?(${NUMBER}) ?['′’](?: ?(${NUMBER}) ?(?:["″”]|''))?)?)?(?: ?([NSEWØV]))?`;
const PAIR_PATTERN = new RegExp(String.raw`^[([]? ?${ANGLE}(?: ?[,;/] ?| )${ANGLE} ?[)\]]?$`, "i");
// In order of preference: a Google Maps link holds the place's position and also the viewport's.
const LINK_PATTERNS = [
  /!3d(-?\d+\.\d+)!4d(-?\d+\.\d+)/,
  /[?&]mlat=(-?\d+\.\d+)&mlon=(-?\d+\.\d+)/,
  /(?:^geo:|\/@|[?&](?:q|query|ll|coordinate)=)(-?\d+\.\d+)(?:,|%2C)(?:\+|%20)?(-?\d+\.\d+)/i,
  /#map=\d+\/(-?\d+\.\d+)\/(-?\d+\.\d+)/
];

/**
 * Returns the `{ lat, lng }` in `text`, or null. Accepts decimal degrees with a point or a comma,
 * degrees with minutes and seconds, and map links that contain a position.
 */
export function parseCoordinates(text) {
  if (typeof text !== "string" || text.length > MAX_TEXT_LENGTH) return null;

  const normalizedText = text.trim().replace(/\s+/g, " ");
  const angles = parseAnglePair(normalizedText) ?? parseLink(normalizedText);
  if (!angles) return null;

  const [first, second] = angles;
  // GeoJSON and some tools put the longitude first.
  if (isInsideCity({ lat: second, lng: first })) return { lat: second, lng: first };
  return Math.abs(first) <= 90 && Math.abs(second) <= 180 ? { lat: first, lng: second } : null;
}

/** Returns "55.67610, 12.56830". Five decimals are about one metre. */
export function formatCoordinates({ lat, lng }) {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

function parseAnglePair(text) {
  const match = PAIR_PATTERN.exec(text);
  // "55,67" is one number with a decimal comma, not a pair.
  if (!match || /^\d+,\d+$/.test(text)) return null;
  return [parseAngle(match.slice(1, 6)), parseAngle(match.slice(6, 11))];
}

function parseAngle([sign, degrees, minutes, seconds, hemisphere]) {
  const magnitude =
    parseDecimal(degrees) + parseDecimal(minutes) / 60 + parseDecimal(seconds) / 3600;
  return sign || /[SWV]/i.test(hemisphere ?? "") ? -magnitude : magnitude;
}

function parseDecimal(text) {
  return text ? Number(text.replace(",", ".")) : 0;
}

function parseLink(text) {
  const match = LINK_PATTERNS.map((pattern) => pattern.exec(text)).find(Boolean);
  return match ? [Number(match[1]), Number(match[2])] : null;
}
