// Renders the app, launcher, notification and splash icons from the logo.
import { mkdir, writeFile } from "node:fs/promises";

import sharp from "sharp";

import { BOLT_PATH } from "~/theme/logo";
import { DARK_PALETTE, LIGHT_PALETTE } from "~/theme/palettes";

const OUTPUT_DIRECTORY = "src/assets/icons";
// Android reads only the alpha channel of a monochrome or notification icon.
const MASK_COLOR = "white";
// A launcher may crop an adaptive icon to the central 66 of its 108 dp.
const ADAPTIVE_SCALE = 0.7;
// The splash `imageWidth` of 160 dp at the highest pixel ratio, 4.
const SPLASH_SIZE_PX = 640;

function drawBolt(color) {
  return `<path d="${BOLT_PATH}" fill="${color}" stroke="${color}"
    stroke-width="2" stroke-linejoin="round"/>`;
}

function drawRing({
  color,
  radius = 36,
  strokeWidth = 3,
  strokeOpacity = 1,
  fillOpacity = 0.1,
}) {
  return `<circle cx="50" cy="50" r="${radius}"
    fill="${color}" fill-opacity="${fillOpacity}" stroke="${color}"
    stroke-width="${strokeWidth}" stroke-opacity="${strokeOpacity}"/>`;
}

function drawBackground({ primaryContainer, background }) {
  return `<linearGradient id="background" x2="0" y2="1">
      <stop stop-color="${primaryContainer}"/>
      <stop offset="1" stop-color="${background}"/>
    </linearGradient>
    <rect width="100" height="100" fill="url(#background)"/>`;
}

/** The logo without its outer ring, which is too faint for a small icon. */
function drawCompactLogo({ primary, bolt }) {
  return drawRing({ color: primary }) + drawBolt(bolt);
}

function drawLogo({ primary: color, bolt }) {
  const outerRing = drawRing({
    color,
    radius: 49,
    strokeWidth: 1,
    strokeOpacity: 0.25,
    fillOpacity: 0.06,
  });
  return outerRing + drawRing({ color, strokeWidth: 2 }) + drawBolt(bolt);
}

/** `shapes` are in a 100 × 100 view box; `scale` enlarges them about its centre. */
async function writeIcon({ name, shapes, sizePx = 1024, scale = 1 }) {
  const side = 100 / scale;
  const origin = 50 - side / 2;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg"
    width="${sizePx}" height="${sizePx}"
    viewBox="${origin} ${origin} ${side} ${side}">${shapes}</svg>`;
  await sharp(Buffer.from(svg))
    .png({ compressionLevel: 9 })
    .toFile(`${OUTPUT_DIRECTORY}/${name}.png`);
}

const ICONS = [
  {
    name: "app",
    shapes: drawBackground(DARK_PALETTE) + drawCompactLogo(DARK_PALETTE),
  },
  { name: "adaptive-background", shapes: drawBackground(DARK_PALETTE) },
  {
    name: "adaptive-foreground",
    shapes: drawCompactLogo(DARK_PALETTE),
    scale: ADAPTIVE_SCALE,
  },
  {
    name: "monochrome",
    shapes:
      drawRing({ color: MASK_COLOR, fillOpacity: 0 }) + drawBolt(MASK_COLOR),
    scale: ADAPTIVE_SCALE,
  },
  {
    name: "notification",
    shapes: drawBolt(MASK_COLOR),
    sizePx: 96,
    scale: 1.6,
  },
  {
    name: "splash-dark",
    shapes: drawLogo(DARK_PALETTE),
    sizePx: SPLASH_SIZE_PX,
  },
  {
    name: "splash-light",
    shapes: drawLogo(LIGHT_PALETTE),
    sizePx: SPLASH_SIZE_PX,
  },
];

// For app.config.js, which cannot import the theme's ES modules.
const NATIVE_COLORS = {
  darkBackground: DARK_PALETTE.background,
  lightBackground: LIGHT_PALETTE.background,
  primary: LIGHT_PALETTE.primary,
  notification: LIGHT_PALETTE.bolt,
};

await mkdir(OUTPUT_DIRECTORY, { recursive: true });
await Promise.all(ICONS.map(writeIcon));
await writeFile(
  `${OUTPUT_DIRECTORY}/colors.json`,
  `${JSON.stringify(NATIVE_COLORS, null, 2)}\n`,
);
console.log(`Wrote ${ICONS.length} icons to ${OUTPUT_DIRECTORY}`);
