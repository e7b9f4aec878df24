import sharp from "sharp";

const TILE_SIZE_PX = 256;

/** Returns a sharp pipeline that holds an opaque square of one color. */
export function buildImage({ color = "blue", sizePx = TILE_SIZE_PX } = {}) {
  return sharp({
    create: { width: sizePx, height: sizePx, channels: 3, background: color },
  });
}

/** Returns the [red, green, blue, alpha] of one pixel, by default the center of a tile. */
export async function readPixel(image, { left = 128, top = 128 } = {}) {
  const region = { left, top, width: 1, height: 1 };
  return [...(await sharp(image).extract(region).raw().toBuffer())];
}
