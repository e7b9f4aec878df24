import SYMBOLS from "~/assets/symbols";
import ANNOTATION_SHAPES from "~/lib/symbols/annotationShapes";
import getCountSymbol from "~/lib/symbols/getCountSymbol";
import getStrikeSymbol from "~/lib/symbols/getStrikeSymbol";
import STRIKE_SHAPES from "~/lib/symbols/strikeShapes";
import { AGE_COLORS, EDGE_COLOR, OUTLINE_COLOR } from "~/theme/strikeColors";
import { buildStrike, NOW_MS } from "~test/builders";

describe("getStrikeSymbol", () => {
  it.each([
    ["dot", "ground", "neg", 149.9, "ground-neg"],
    ["dot", "ground", "neg", 150, "ground-neg-edge"],
    ["dot", "ground", "neg", 199.9, "ground-neg-edge"],
    ["dot", "ground", "neg", 200, "ground-neg-edge-large"],
    ["dot", "ground", "pos", 199.9, "ground-pos"],
    ["dot", "ground", "pos", 200, "ground-pos-large"],
    ["dot", "cloud", "pos", 250, "cloud-pos"],
    ["dot", "cloud", "neg", 250, "cloud-neg"],
    ["normal", "ground", "pos", 250, "dot-plus"],
    ["normal", "ground", "neg", 250, "dot"],
    ["normal", "cloud", "pos", 20, "dot"],
    ["normal", "cloud", "neg", 20, "dot"],
  ])(
    "in the %s style draws %s %s of %d kA as %s",
    (style, type, polarity, peakCurrentKA, expectedShape) => {
      const strike = buildStrike({ type, polarity, peakCurrentKA });

      expect(getStrikeSymbol(strike, { style, nowMs: NOW_MS })).toBe(
        `${expectedShape}-age0`,
      );
    },
  );

  it.each([
    [-5, "dot-age0"],
    [4.9, "dot-age0"],
    [5, "dot-age5"],
    [15, "dot-age15"],
    [30, "dot-age30"],
    [45, "dot-age45"],
    [180, "dot-age45"],
  ])("draws a strike %d minutes old as %s", (ageMin, expected) => {
    const options = { style: "normal", nowMs: NOW_MS };

    expect(getStrikeSymbol(buildStrike({ ageMin }), options)).toBe(expected);
  });

  it("keeps the shape of a stale strike and draws it grey", () => {
    const options = { style: "dot", nowMs: NOW_MS, isStale: true };

    expect(getStrikeSymbol(buildStrike(), options)).toBe("ground-neg-stale");
  });
});

describe("getCountSymbol", () => {
  it.each([
    [10, "count-10-age0"],
    [24, "count-10-age0"],
    [25, "count-25-age0"],
    [999, "count-500-age0"],
    [50_000, "count-1000-age0"],
  ])("draws %d strikes as %s", (count, expected) => {
    const cluster = { count, newestStrike: buildStrike() };

    expect(getCountSymbol(cluster, { nowMs: NOW_MS })).toBe(expected);
  });
});

describe("shapes", () => {
  it("separates the white edge from the fill with a dark gap", () => {
    const circles = STRIKE_SHAPES["ground-neg-edge-age0"].elements.filter(
      ({ tag }) => tag === "circle",
    );

    expect(circles.map(({ fill }) => fill)).toEqual([
      OUTLINE_COLOR,
      EDGE_COLOR,
      OUTLINE_COLOR,
      AGE_COLORS[0],
    ]);
  });

  it("draws the large sign 1.5 times as wide", () => {
    const getSignPath = (symbol) => STRIKE_SHAPES[symbol].elements.at(-1).d;

    expect(getSignPath("ground-neg-edge-age0")).toBe("M-3 0H3");
    expect(getSignPath("ground-neg-edge-large-age0")).toBe("M-4.5 0H4.5");
  });

  it("has a generated image of the same size for every shape", () => {
    const getSizes = (table) =>
      Object.entries(table).map(([name, { sizeDp }]) => [name, sizeDp]);

    expect(getSizes(SYMBOLS)).toEqual(
      getSizes({ ...STRIKE_SHAPES, ...ANNOTATION_SHAPES }),
    );
  });
});
