import sharp from "sharp";
import { createNoise2D } from "simplex-noise";
import { EARTH_RADIUS_KM, RADIANS_PER_DEGREE } from "../src/geo/constants.js";
import { TILE_SIZE_PX } from "../src/radar/tiles.js";

// Rain is a function of Web Mercator position alone, so tiles join at every zoom.
const WORLD_SIZE_KM = 2 * Math.PI * EARTH_RADIUS_KM;
const CHANNEL_COUNT = 4;
/** Rain extends beyond the radius that holds a cell's strikes. */
const RAIN_RADIUS_FACTOR = 1.9;
/** The largest fraction of its radius by which noise moves a cell's outline. */
const OUTLINE_DISTORTION = 0.45;
const TEXTURE_CONTRAST = 0.45;
const OUTLINE_WAVELENGTH_KM = 22;
const TEXTURE_WAVELENGTH_KM = 9;
/** RGBA from no rain to the heaviest, evenly spaced. */
const COLOR_RAMP = [
  [28, 126, 214, 0],
  [28, 126, 214, 135],
  [26, 146, 208, 175],
  [21, 170, 191, 205],
  [18, 182, 188, 228],
  [16, 194, 184, 244],
  [20, 208, 190, 255],
];

const getNoise = createNoise2D();

/** Returns three octaves of noise, in [-1, 1]. */
function getFractalNoise({ x, y }, wavelengthKm) {
  const getOctave = (frequency) =>
    getNoise((x * frequency) / wavelengthKm, (y * frequency) / wavelengthKm);
  return 0.6 * getOctave(1) + 0.28 * getOctave(2.3) + 0.12 * getOctave(5.1);
}

function projectCell({ lat, lon, radiusKm, intensity }) {
  const latRad = lat * RADIANS_PER_DEGREE;
  return {
    x: (lon / 360 + 0.5) * WORLD_SIZE_KM,
    y: WORLD_SIZE_KM / 2 - Math.asinh(Math.tan(latRad)) * EARTH_RADIUS_KM,
    radius: (radiusKm * RAIN_RADIUS_FACTOR) / Math.cos(latRad),
    // Even a weak thunderstorm rains visibly.
    peakRain: 0.4 + 0.6 * intensity,
  };
}

/** Returns the rain at `point`, in [0, 1]. */
function getRain(point, cells) {
  let rain = 0;
  for (const { x, y, radius, peakRain } of cells) {
    const distance = Math.sqrt((point.x - x) ** 2 + (point.y - y) ** 2);
    if (distance >= radius * (1 + OUTLINE_DISTORTION)) continue;

    const distortion = getFractalNoise(point, OUTLINE_WAVELENGTH_KM);
    const outlineRadius = radius * (1 + OUTLINE_DISTORTION * distortion);
    rain += peakRain * Math.max(1 - distance / outlineRadius, 0);
  }
  if (rain === 0) return 0;

  const texture = getFractalNoise(point, TEXTURE_WAVELENGTH_KM);
  return Math.min(rain * (1 + TEXTURE_CONTRAST * texture), 1);
}

function getColor(rain) {
  const rampPosition = rain * (COLOR_RAMP.length - 1);
  const lowerColor = COLOR_RAMP[Math.floor(rampPosition)];
  const upperColor = COLOR_RAMP[Math.ceil(rampPosition)];
  return lowerColor.map(
    (value, index) => value + (upperColor[index] - value) * (rampPosition % 1),
  );
}

function drawTile({ z, x, y }, cells) {
  const pixelSizeKm = WORLD_SIZE_KM / 2 ** z / TILE_SIZE_PX;
  const pixels = new Uint8ClampedArray(TILE_SIZE_PX ** 2 * CHANNEL_COUNT);
  for (let row = 0; row < TILE_SIZE_PX; row += 1) {
    for (let column = 0; column < TILE_SIZE_PX; column += 1) {
      const point = {
        x: (x * TILE_SIZE_PX + column + 0.5) * pixelSizeKm,
        y: (y * TILE_SIZE_PX + row + 0.5) * pixelSizeKm,
      };
      const rain = getRain(point, cells);
      const offset = (row * TILE_SIZE_PX + column) * CHANNEL_COUNT;
      if (rain > 0) pixels.set(getColor(rain), offset);
    }
  }
  return pixels;
}

/** Returns a radar source that draws rain around `getCells()`: [{ lat, lon, radiusKm, intensity }]. */
export default function createSimulatedRadar({ getCells }) {
  return {
    async fetchTile(tile) {
      const pixels = drawTile(tile, getCells().map(projectCell));
      const raw = {
        width: TILE_SIZE_PX,
        height: TILE_SIZE_PX,
        channels: CHANNEL_COUNT,
      };
      return sharp(pixels, { raw }).png().toBuffer();
    },
  };
}
