import { fireEvent, screen } from "@testing-library/react-native";

import STRIKE_SHAPES from "~/lib/symbols/strikeShapes";
import { EDGE_COLOR } from "~/theme/strikeColors";
import {
  dragSlider,
  flushUpdates,
  pressButton,
  pressControl,
  relaunchApp,
} from "~test/appDriver";
import { buildStrike } from "~test/builders";
import { getStrikeSymbols, launchMap } from "~test/mapDriver";

const MIXED_STRIKES = [
  buildStrike({
    type: "ground",
    polarity: "pos",
    bearingDeg: 0,
    peakCurrentKA: 90,
  }),
  buildStrike({
    type: "ground",
    polarity: "neg",
    bearingDeg: 90,
    distanceKm: 5,
  }),
  buildStrike({ type: "cloud", polarity: "pos", bearingDeg: 180 }),
  buildStrike({ type: "cloud", polarity: "neg", bearingDeg: 270, ageMin: 20 }),
];

async function openFilters(strikes = MIXED_STRIKES) {
  const api = await launchMap({ api: { strikes } });
  await pressButton("Filters");
  return api;
}

it("acceptance check 7: keeps only + ground symbols with Ground mode and Positive", async () => {
  await openFilters();

  await pressControl("radio", "Ground mode");
  await pressControl("radio", "Positive");

  expect(getStrikeSymbols()).toEqual(["dot-plus-age0"]);
});

it("acceptance check 8: gives 160 and 210 kA a white edge, and 210 kA a larger symbol", async () => {
  await openFilters([
    buildStrike({ peakCurrentKA: 160, bearingDeg: 0 }),
    buildStrike({ peakCurrentKA: 210, bearingDeg: 180 }),
  ]);

  await pressControl("radio", "Every strike as a dot");

  const [smaller, larger] = getStrikeSymbols().map(
    (name) => STRIKE_SHAPES[name],
  );
  const whiteEdge = expect.objectContaining({ fill: EDGE_COLOR });
  expect(smaller.elements).toContainEqual(whiteEdge);
  expect(larger.elements).toContainEqual(whiteEdge);
  expect(larger.sizeDp).toBeGreaterThan(smaller.sizeDp);
});

it("hides strikes below the minimum strength", async () => {
  await openFilters();

  await dragSlider("Minimum strength", 90);

  expect(getStrikeSymbols()).toEqual(["dot-plus-age0"]);
});

it("applies a screen reader's change of the minimum strength", async () => {
  await openFilters([buildStrike({ peakCurrentKA: 4 })]);

  fireEvent(screen.getByRole("adjustable"), "accessibilityAction", {
    nativeEvent: { actionName: "increment" },
  });
  await flushUpdates();

  expect(getStrikeSymbols()).toEqual([]);
});

it("requests only the chosen time window", async () => {
  const api = await openFilters();

  await pressControl("radio", "15 min");

  expect(api.getRequests("GET /strikes").at(-1).params.sinceMin).toBe(15);
  expect(getStrikeSymbols()).toHaveLength(3);
});

it("shows the total when the filters hide every strike", async () => {
  await openFilters([buildStrike({ type: "cloud" })]);

  await pressControl("radio", "Ground mode");

  expect(screen.getByText("Live · 0 of 1")).toBeOnTheScreen();
});

it("keeps the filters and their badge across launches", async () => {
  await openFilters();
  await pressControl("radio", "Cloud only");

  await relaunchApp();

  expect(
    screen.getByRole("button", { name: "Filters, 1 active" }),
  ).toBeOnTheScreen();
});

it("shows every strike again after Reset", async () => {
  await openFilters();
  await pressControl("radio", "Cloud only");

  await pressButton("Reset");

  expect(screen.getByText("4 of 4 strikes shown.")).toBeOnTheScreen();
});
