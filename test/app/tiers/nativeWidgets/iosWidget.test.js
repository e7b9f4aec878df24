import { runInContext } from "node:vm";

import { MINUTE_MS } from "~/lib/time/durations";
import { DARK_PALETTE, LIGHT_PALETTE } from "~/theme/palettes";
import buildTimeline from "~/widgets/ios/buildTimeline";
import layoutSource from "~/widgets/ios/StrikeWidget";
import { NOW_MS } from "~test/builders";
import normalizeSpaces from "~test/normalizeSpaces";

import createExtensionContext from "./createExtensionContext";
import { buildModel, MARINA, STATES, STORM } from "./widgetStates";

// The layout runs against the extension's own copy of @expo/ui.
jest.mock("@expo/ui/swift-ui", () => ({}));
jest.mock("@expo/ui/swift-ui/modifiers", () => ({}));

const renderLayout = runInContext(
  `(${layoutSource})`,
  createExtensionContext(),
);

function renderEntry({ props }, environment) {
  return renderLayout(props, {
    widgetFamily: "systemSmall",
    colorScheme: "dark",
    ...environment,
  });
}

function renderModel(model, environment) {
  return renderEntry(buildTimeline(model, NOW_MS)[0], environment);
}

function listNodes(node) {
  const children = [node.props.children].flat().filter(Boolean);
  return [node, ...children.flatMap(listNodes)];
}

/** Returns the static texts, without the label of the ticking age. */
function getTexts(tree) {
  return listNodes(tree)
    .map((node) => node.props.text)
    .filter((text) => text && text !== "Age")
    .map(normalizeSpaces);
}

const findAge = (tree) => listNodes(tree).find((node) => node.props.date);

describe.each(STATES)("$name", ({ model, small, medium }) => {
  it("renders the small widget", () => {
    expect(getTexts(renderModel(model))).toEqual(small);
  });

  it("renders the medium widget", () => {
    const tree = renderModel(model, { widgetFamily: "systemMedium" });

    expect(getTexts(tree)).toEqual(medium);
  });
});

it("withdraws No strikes after 20 minutes without a refresh", () => {
  const lastEntry = buildTimeline(buildModel(), NOW_MS).at(-1);

  expect(lastEntry.date).toEqual(new Date(NOW_MS + 20 * MINUTE_MS));
  expect(getTexts(renderEntry(lastEntry))).toContain("No current data");
});

it("marks a strike as outdated in the last entry", () => {
  const tree = renderEntry(buildTimeline(buildModel(STORM), NOW_MS).at(-1));

  expect(getTexts(tree)).toContain("Not up to date");
  expect(findAge(tree)).toBeUndefined();
});

it("schedules the stale entry by the phone's clock", () => {
  const phoneNowMs = NOW_MS - 60 * MINUTE_MS;
  const model = buildModel({}, { clockOffsetMs: NOW_MS - phoneNowMs });

  const lastEntry = buildTimeline(model, phoneNowMs).at(-1);

  expect(lastEntry.date).toEqual(new Date(phoneNowMs + 20 * MINUTE_MS));
});

it("lets the system tick the age, corrected for the phone's clock", () => {
  const model = buildModel(STORM, { clockOffsetMs: 5 * MINUTE_MS });

  expect(findAge(renderModel(model)).props).toMatchObject({
    date: NOW_MS - 6 * MINUTE_MS,
    dateStyle: "relative",
  });
});

it("links to the map at its place", () => {
  expect(renderModel(buildModel()).props.modifiers).toContainEqual({
    $type: "widgetURL",
    url: `nearbolt://map?placeId=${MARINA.id}`,
  });
});

it.each([
  { environment: { colorScheme: "dark" }, color: DARK_PALETTE.surface },
  { environment: { colorScheme: "light" }, color: LIGHT_PALETTE.surface },
  { environment: { widgetRenderingMode: "accented" }, color: "clear" },
])("has a $color background with $environment", ({ environment, color }) => {
  const tree = renderModel(buildModel(), environment);

  expect(tree.props.modifiers).toContainEqual({ $type: "background", color });
});

it("renders the system's placeholder, which has no props", () => {
  expect(renderEntry({ props: {} }).type).toBe("ImageView");
});
