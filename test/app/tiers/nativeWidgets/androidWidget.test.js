import { AppRegistry } from "react-native";
import { AndroidWidget } from "react-native-android-widget/lib/commonjs/AndroidWidget";

import { DAY_MS } from "~/lib/time/durations";
import { DARK_PALETTE, LIGHT_PALETTE } from "~/theme/palettes";
import { drawWidgets, registerUpdateHandler } from "~/widgets/android";
import { writeModel } from "~/widgets/modelStorage";
import normalizeSpaces from "~test/normalizeSpaces";

import { buildModel, MARINA, STATES, STORM } from "./widgetStates";

// Only the native module is replaced, so the library builds the real trees.
jest.mock("react-native-android-widget/lib/commonjs/AndroidWidget", () => ({
  AndroidWidget: { getWidgetInfo: jest.fn(), drawWidgetById: jest.fn() },
}));

const getDrawnTrees = () => AndroidWidget.drawWidgetById.mock.lastCall[0];

async function drawModel(model, width = 160) {
  AndroidWidget.getWidgetInfo.mockResolvedValue([{ widgetId: 1, width }]);
  await drawWidgets(model);
  return getDrawnTrees();
}

function getTexts({ props, children }) {
  return props.text
    ? [normalizeSpaces(props.text.trim())]
    : children.flatMap(getTexts);
}

function sendLauncherEvent(widgetAction, refreshWidgets) {
  const register = jest
    .spyOn(AppRegistry, "registerHeadlessTask")
    .mockImplementation();
  registerUpdateHandler(refreshWidgets);
  const [, getTask] = register.mock.lastCall;
  return getTask()({ widgetAction, widgetId: 1, width: 160 });
}

beforeEach(() => AndroidWidget.drawWidgetById.mockClear());

describe.each(STATES)("$name", ({ model, small, medium }) => {
  it("draws the small widget", async () => {
    const { light } = await drawModel(model, 160);

    expect(getTexts(light)).toEqual(small);
  });

  it("draws the medium widget", async () => {
    const { dark } = await drawModel(model, 330);

    expect(getTexts(dark)).toEqual(medium);
  });
});

it("draws a tree for each theme", async () => {
  const { light, dark } = await drawModel(buildModel());

  expect(light.props.backgroundColor).toBe(LIGHT_PALETTE.surface);
  expect(dark.props.backgroundColor).toBe(DARK_PALETTE.surface);
});

it("links to the map at its place", async () => {
  const { light } = await drawModel(buildModel());

  expect(light.props).toMatchObject({
    clickAction: "OPEN_URI",
    clickActionData: { uri: `nearbolt://map?placeId=${MARINA.id}` },
  });
});

it("has a spoken summary", async () => {
  const { light } = await drawModel(buildModel(STORM));

  expect(light.props.accessibilityLabel).toBe(
    "Marina. Closest strike 6.8 miles northeast, at 3:41\u00a0PM. As of Jul 2, 3:42\u00a0PM",
  );
});

it("withdraws No strikes when the launcher redraws it a day later", async () => {
  await writeModel(buildModel());
  jest.advanceTimersByTime(DAY_MS);

  await sendLauncherEvent("WIDGET_UPDATE", jest.fn());

  expect(getTexts(getDrawnTrees().light)).toContain("No current data");
});

it.each([
  { widgetAction: "WIDGET_ADDED", expectedCount: 1 },
  { widgetAction: "WIDGET_UPDATE", expectedCount: 1 },
  { widgetAction: "WIDGET_DELETED", expectedCount: 0 },
])(
  "refreshes $expectedCount times on $widgetAction",
  async ({ widgetAction, expectedCount }) => {
    const refreshWidgets = jest.fn();

    await sendLauncherEvent(widgetAction, refreshWidgets);

    expect(refreshWidgets).toHaveBeenCalledTimes(expectedCount);
  },
);
