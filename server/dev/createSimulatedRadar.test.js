import { expect, it } from "vitest";
import { readPixel } from "../test/support/radarBuilders.js";
import createSimulatedRadar from "./createSimulatedRadar.js";

// The cell lies on the edge between the two tiles, halfway down.
const CELL = { lat: 27.839, lon: -82.2656, radiusKm: 10, intensity: 0.5 };
const WEST_TILE = { z: 10, x: 277, y: 429 };
const EAST_TILE = { z: 10, x: 278, y: 429 };

const radar = createSimulatedRadar({ getCells: () => [CELL] });

async function readAlpha(tile, left) {
  const pixel = await readPixel(await radar.fetchTile(tile), { left });
  return pixel[3];
}

it("draws rain at a cell", async () => {
  expect(await readAlpha(EAST_TILE, 0)).toBeGreaterThan(128);
});

it("draws nothing far from every cell", async () => {
  expect(await readAlpha(EAST_TILE, 255)).toBe(0);
});

it("continues the rain across a tile edge", async () => {
  const westAlpha = await readAlpha(WEST_TILE, 255);
  const eastAlpha = await readAlpha(EAST_TILE, 0);

  expect(Math.abs(westAlpha - eastAlpha)).toBeLessThan(10);
});
