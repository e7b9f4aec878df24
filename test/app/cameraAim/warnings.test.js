import { screen } from "@testing-library/react-native";

import { advanceTime, applyChange, pressButton } from "~test/appDriver";
import { buildPlace, buildStrike } from "~test/builders";

import { launchCameraAim } from "./aimDriver";
import { useFakeLocationStore } from "../../../dev/fakes/location";
import { useFakeSystemStore } from "../../../dev/fakes/system";

const NEARBY_STRIKE = buildStrike({ distanceKm: 8 });

const getAlert = (name) => screen.getByRole("alert", { name });

it("warns when lightning enters My Location's radius while aiming", async () => {
  const api = await launchCameraAim();

  api.strikes.push(NEARBY_STRIKE);
  await advanceTime({ seconds: 30 });

  expect(getAlert(/^Lightning within 10 mi of My Location/)).toBeOnTheScreen();
});

it("keeps the warning after the connection fails", async () => {
  const api = await launchCameraAim({ otherStrikes: [NEARBY_STRIKE] });

  api.isOffline = true;
  await advanceTime({ seconds: 30 });

  expect(getAlert(/^Lightning was within 10 mi/)).toBeOnTheScreen();
});

it("shows no warning for lightning outside the radius", async () => {
  await launchCameraAim({ otherStrikes: [buildStrike({ distanceKm: 20 })] });

  expect(screen.queryByRole("alert")).toBeNull();
});

it.each([
  [{ isOffline: true }, "Offline. Can't check for lightning near you."],
  [
    { feed: { status: "delayed" } },
    "Data is delayed. Can't check for lightning near you.",
  ],
  [
    { proximity: { isCovered: false } },
    "Outside coverage. Lightning near you can go undetected.",
  ],
])(
  "says that it cannot tell when the API has %j",
  async (changes, expectedText) => {
    const api = await launchCameraAim();

    Object.assign(api, changes);
    await advanceTime({ seconds: 30 });

    expect(getAlert(expectedText)).toBeOnTheScreen();
  },
);

it("says when My Location is outdated", async () => {
  await launchCameraAim();

  await applyChange(() => useFakeLocationStore.setState({ position: null }));
  await advanceTime({ minutes: 6 });

  expect(getAlert("Measured from where you were at 3:42 PM")).toBeOnTheScreen();
});

it("asks for location rather than measuring from a saved place", async () => {
  await launchCameraAim({
    location: { permission: "undetermined" },
    savedPlaces: [buildPlace()],
  });

  expect(screen.getByText("Your location is needed")).toBeOnTheScreen();
});

it("aims once location is granted", async () => {
  await launchCameraAim({ location: { permission: "undetermined" } });

  await pressButton("Use location");

  expect(screen.getByText("17.7°")).toBeOnTheScreen();
});

it("opens system settings when location is blocked", async () => {
  await launchCameraAim({ location: { permission: "blocked" } });

  await pressButton("Open settings");

  expect(useFakeSystemStore.getState().settingsOpenCount).toBe(1);
});
