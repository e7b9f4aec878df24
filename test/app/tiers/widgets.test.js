import { screen } from "@testing-library/react-native";

import { removePlace } from "~/stores/places";
import buildWidgetView from "~/widgets/buildWidgetView";
import {
  advanceTime,
  applyChange,
  openTab,
  pressButton,
  pressControl,
  setAppState,
} from "~test/appDriver";
import { buildPlace, buildStrike } from "~test/builders";
import { expectCameraAt, launchMap } from "~test/mapDriver";

import { POLL_INTERVAL, setBilling, stayInBackground } from "./tierDriver";
import { useFakeWidgetsStore } from "../../../dev/fakes/widgets";

const MARINA = buildPlace();
const getModel = () => useFakeWidgetsStore.getState().model;
const getSpokenText = () => buildWidgetView(getModel(), Date.now()).spokenText;

async function openWidgets(options) {
  await launchMap({ savedPlaces: [MARINA], ...options });
  await openTab("Settings");
  await pressButton(/widgets/i);
}

it("redraws the widgets after a poll", async () => {
  const api = await launchMap({ tier: "pro" });

  api.strikes.push(buildStrike());
  await advanceTime(POLL_INTERVAL);

  expect(getSpokenText()).toMatch("Closest strike 5.0 miles northeast");
});

it("keeps the widgets current when the app leaves the foreground", async () => {
  await launchMap({ tier: "pro" });

  await setAppState("background");

  expect(getSpokenText()).toMatch("No strikes, within 10 mi");
});

it("removes the data from the widgets after a downgrade", async () => {
  await setBilling({ tier: "pro" });
  await launchMap();
  await setBilling({ tier: "free" });

  await stayInBackground({ minutes: 1 });

  expect(getModel()).toEqual({ hasWidgets: false });
});

it("falls back to My Location when the chosen place is deleted", async () => {
  await launchMap({
    tier: "pro",
    savedPlaces: [MARINA],
    settings: { widgetPlaceId: MARINA.id },
  });

  await applyChange(() => removePlace(MARINA.id));

  expect(getModel().place.kind).toBe("myLocation");
});

it("opens the Map on the place of a tapped widget", async () => {
  await launchMap({ tier: "pro", savedPlaces: [MARINA] });

  await applyChange(() =>
    useFakeWidgetsStore.setState({ pendingTap: { placeId: MARINA.id } }),
  );

  expectCameraAt(MARINA);
});

describe("the Widgets screen", () => {
  it("sends the chosen place to the widgets", async () => {
    await openWidgets({ tier: "pro" });

    await pressControl("radio", /Marina/);

    expect(getModel().place).toEqual(MARINA);
  });

  it("previews both sizes with live data", async () => {
    await openWidgets({ api: { strikes: [buildStrike()] } });

    expect(
      screen.getAllByRole("img", { name: /widget: .*5\.0 miles northeast/ }),
    ).toHaveLength(2);
  });

  it("takes a free user through Upgrade and back", async () => {
    await openWidgets();

    await pressButton("Get widgets with Pro");
    await pressButton("Subscribe yearly");

    expect(screen.getByText("How to add one")).toBeOnTheScreen();
    expect(getModel().hasWidgets).toBe(true);
  });
});
