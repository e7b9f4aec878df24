const NUMBER = String.raw`\d{1,3}(?:\.\d+)?`;
const SIGNED_PAIR = new RegExp(
  String.raw`^([+-]?${NUMBER})°?[\s,;]+([+-]?${NUMBER})°?$`,
);
/** "60,17 24,94", as a phone in a European locale copies it. */
const DECIMAL_COMMA_PAIR = /^(-?\d+),(\d+)[,;]? (-?\d+),(\d+)$/;
/** Degrees with optional minutes and seconds, such as 27.95 or 27°57'00". */
const ANGLE = String.raw`${NUMBER}(?:[°'′’\s]+${NUMBER}){0,2}[°'′’"″”\s]*`;
const HEMISPHERE_PAIR = new RegExp(
  String.raw`^(${ANGLE}[NS]|[NS]\s*${ANGLE})[\s,;]*(${ANGLE}[EW]|[EW]\s*${ANGLE})$`,
);

function parseAngleDeg(text) {
  const [degrees, minutes = 0, seconds = 0] = text.match(/[\d.]+/g).map(Number);
  if (minutes >= 60 || seconds >= 60) return NaN;
  const sign = /[-SW]/.test(text) ? -1 : 1;
  return sign * (degrees + minutes / 60 + seconds / 3600);
}

/** Returns `{ lat, lon }` when `query` is a latitude followed by a longitude, else null. */
export default function parseCoordinates(query) {
  const text = query
    .toUpperCase()
    .replaceAll("−", "-")
    .replace(/[()\s]+/g, " ")
    .trim()
    .replace(DECIMAL_COMMA_PAIR, "$1.$2 $3.$4");
  const match = SIGNED_PAIR.exec(text) ?? HEMISPHERE_PAIR.exec(text);
  if (!match) return null;

  const [lat, lon] = match.slice(1).map(parseAngleDeg);
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 ? { lat, lon } : null;
}
