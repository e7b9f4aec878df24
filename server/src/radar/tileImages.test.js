import sharp from "sharp";
import { describe, expect, it } from "vitest";
import { buildImage, readPixel } from "../../test/support/radarBuilders.js";
import { createTranslucentTile, magnifyTile } from "./tileImages.js";

describe("createTranslucentTile", () => {
  it.each([
    ["an opaque PNG", buildImage().png(), 153],
    ["a palette PNG", buildImage().png({ palette: true }), 153],
    ["a grayscale PNG", buildImage().toColourspace("b-w").png(), 153],
    ["a JPEG", buildImage().jpeg(), 153],
    ["a transparent PNG", buildImage().ensureAlpha(0).png(), 0],
  ])("scales the alpha of %s", async (description, image, expectedAlpha) => {
    const tile = await createTranslucentTile(await image.toBuffer());

    expect((await readPixel(tile))[3]).toBe(expectedAlpha);
  });

  it("resizes a 512 px image to 256 px", async () => {
    const image = await buildImage({ sizePx: 512 }).png().toBuffer();

    const tile = await createTranslucentTile(image);

    expect(await sharp(tile).metadata()).toMatchObject({
      format: "png",
      width: 256,
      height: 256,
    });
  });

  it("rejects a truncated image", async () => {
    const image = await buildImage().png().toBuffer();

    await expect(
      createTranslucentTile(image.subarray(0, image.length / 2)),
    ).rejects.toThrow();
  });
});

describe("magnifyTile", () => {
  const RED = [255, 0, 0, 255];
  const BLUE = [0, 0, 255, 255];

  it.each([
    [{ z: 11, x: 3, y: 2 }, RED],
    [{ z: 11, x: 2, y: 2 }, BLUE],
    [{ z: 11, x: 3, y: 3 }, BLUE],
    [{ z: 22, x: 8191, y: 4096 }, RED],
    [{ z: 22, x: 4096, y: 8191 }, BLUE],
  ])(
    "crops %j from a tile with a red north-east quarter",
    async (tile, expectedPixel) => {
      const input = await buildImage({ color: "red", sizePx: 128 })
        .png()
        .toBuffer();
      const image = await buildImage()
        .composite([{ input, gravity: "northeast" }])
        .png()
        .toBuffer();

      const result = await magnifyTile(image, {
        tile,
        ancestorTile: { z: 10, x: 1, y: 1 },
      });

      expect(await readPixel(result)).toEqual(expectedPixel);
    },
  );
});
