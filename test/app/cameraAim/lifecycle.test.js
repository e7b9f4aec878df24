import { screen } from "@testing-library/react-native";

import { pressButton, setAppState } from "~test/appDriver";

import { launchCameraAim, setPose } from "./aimDriver";
import { useFakeSystemStore } from "../../../dev/fakes/system";

const isScreenKeptAwake = () => useFakeSystemStore.getState().isScreenKeptAwake;

/** Launches with sensors that never report, and returns their stop function. */
async function launchWithMockSensors() {
  const stopWatch = jest.fn();
  const orientation = { watchReadings: () => stopWatch };
  await launchCameraAim({ services: { orientation } });
  return stopWatch;
}

it("gives no turn guidance before the first reading", async () => {
  await launchWithMockSensors();

  expect(screen.getByText("Reading the compass…")).toBeOnTheScreen();
});

it("stops the sensors on leaving the screen", async () => {
  const stopWatch = await launchWithMockSensors();

  await pressButton("Back");

  expect(stopWatch).toHaveBeenCalledTimes(1);
});

it("stops the sensors in the background", async () => {
  const stopWatch = await launchWithMockSensors();

  await setAppState("background");

  expect(stopWatch).toHaveBeenCalledTimes(1);
});

it("follows the sensors again in the foreground", async () => {
  await launchCameraAim();
  await setAppState("background");

  await setAppState("active");
  await setPose({ headingDeg: 262 });

  expect(screen.getByText("Turn right 29°")).toBeOnTheScreen();
});

it("keeps the screen awake", async () => {
  await launchCameraAim();

  expect(isScreenKeptAwake()).toBe(true);
});

it("releases the screen on leaving", async () => {
  await launchCameraAim();

  await pressButton("Back");

  expect(isScreenKeptAwake()).toBe(false);
});

it("returns to Strike detail", async () => {
  await launchCameraAim();

  await pressButton("Back");

  expect(
    screen.getByRole("heading", { name: "Positive ground strike" }),
  ).toBeOnTheScreen();
});

it("sends one cameraAimOpened event", async () => {
  const api = await launchCameraAim();

  const events = api
    .getRequests("POST /analytics-events")
    .filter(({ body }) => body.name === "cameraAimOpened");

  expect(events).toHaveLength(1);
});
