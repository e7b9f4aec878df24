import sharp from "sharp";
import { TILE_SIZE_PX } from "./tiles.js";

/** The iOS tile overlay has no opacity property, so the opacity is part of the image. */
const OPACITY = 0.6;
const MAX_SOURCE_PIXEL_COUNT = 1024 * 1024;
/** Neighbouring source pixels take part in the interpolation, so magnified tiles join up. */
const MARGIN_PX = 1;

/** Returns `image` as a translucent 256 px PNG. Rejects when it does not decode. */
export async function createTranslucentTile(image) {
  // Two pipelines, because sharp applies `linear` before it adds an alpha channel.
  const { data, info } = await sharp(image, {
    limitInputPixels: MAX_SOURCE_PIXEL_COUNT,
  })
    .resize(TILE_SIZE_PX, TILE_SIZE_PX, { fit: "fill" })
    .toColourspace("srgb")
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height, channels } = info;
  return sharp(data, { raw: { width, height, channels } })
    .linear([1, 1, 1, OPACITY], [0, 0, 0, 0])
    .png()
    .toBuffer();
}

/** Returns the source pixels that tile `index` covers on one axis, and its offset once they are scaled. */
function getSourceSpan(index, scale) {
  const startPx = ((index % scale) * TILE_SIZE_PX) / scale;
  const endPx = startPx + TILE_SIZE_PX / scale;
  const start = Math.max(Math.floor(startPx) - MARGIN_PX, 0);
  const end = Math.min(Math.ceil(endPx) + MARGIN_PX, TILE_SIZE_PX);
  return { start, length: end - start, offset: (startPx - start) * scale };
}

/** Returns the part of `image`, the PNG of `ancestorTile`, that `tile` covers, scaled to 256 px. */
export function magnifyTile(image, { tile, ancestorTile }) {
  const scale = 2 ** (tile.z - ancestorTile.z);
  const columns = getSourceSpan(tile.x, scale);
  const rows = getSourceSpan(tile.y, scale);
  return sharp(image)
    .extract({
      left: columns.start,
      top: rows.start,
      width: columns.length,
      height: rows.length,
    })
    .resize(columns.length * scale, rows.length * scale, { kernel: "linear" })
    .extract({
      left: columns.offset,
      top: rows.offset,
      width: TILE_SIZE_PX,
      height: TILE_SIZE_PX,
    })
    .png()
    .toBuffer();
}
