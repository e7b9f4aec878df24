import { screen } from "@testing-library/react-native";
import { getAnimatedStyle } from "react-native-reanimated";

import { buildSpriteStrike, launchCameraAim, setPose } from "./aimDriver";
import { useFakeSystemStore } from "../../../dev/fakes/system";

const ON_TARGET = { headingDeg: 291, elevationDeg: 18 };

const getHapticCount = () => useFakeSystemStore.getState().hapticCount;

function getDialRotationDeg() {
  const { transform } = getAnimatedStyle(screen.getByTestId("compass-dial"));
  return Number.parseFloat(transform[0].rotate);
}

it("shows the bearing and the tilt from My Location", async () => {
  await launchCameraAim();

  expect(
    screen.getByRole("img", {
      name: "The strike is at 291° from true north, to the west-northwest",
    }),
  ).toBeOnTheScreen();
  expect(screen.getByText("17.7°")).toBeOnTheScreen();
});

it.each([
  [262, 12, "Turn right 29°"],
  [10, 12, "Turn left 79°"],
  [291, 12, "Facing the strike"],
  [291, 12, "Phone is at 12°. Tilt up."],
  [291, 30, "Phone is at 30°. Tilt down."],
  [291, -90, "Raise the phone to aim its camera."],
  [291, 18, "On target"],
  [90, 10, "Rear camera points 90° true"],
  [90, -90, "Top edge points 90° true"],
])(
  "at heading %d° and elevation %d°, shows %j",
  async (headingDeg, elevationDeg, expectedText) => {
    await launchCameraAim({ pose: { headingDeg, elevationDeg } });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

it("turns the needle 2° when the heading goes from 359° to 1°", async () => {
  await launchCameraAim({ pose: { headingDeg: 359 } });
  const initialRotationDeg = getDialRotationDeg();

  await setPose({ headingDeg: 1 });

  expect(getDialRotationDeg() - initialRotationDeg).toBeCloseTo(-2, 0);
});

it("plays one haptic while the heading oscillates around the target", async () => {
  await launchCameraAim({ pose: ON_TARGET });

  await setPose({ headingDeg: 296 });
  await setPose(ON_TARGET);

  expect(getHapticCount()).toBe(1);
});

it("plays another haptic after leaving the target and returning", async () => {
  await launchCameraAim({ pose: ON_TARGET });

  await setPose({ headingDeg: 310 });
  await setPose(ON_TARGET);

  expect(getHapticCount()).toBe(2);
});

it("labels the heading magnetic when trueHeading is -1", async () => {
  await launchCameraAim({ pose: { headingDeg: 90, hasTrueNorth: false } });

  expect(screen.getByText("Rear camera points 96° magnetic")).toBeOnTheScreen();
  expect(screen.getByText(/Magnetic north only/)).toBeOnTheScreen();
});

it("prompts for calibration when the accuracy is low", async () => {
  await launchCameraAim({ pose: { accuracy: 1 } });

  expect(screen.getByText(/Compass accuracy is low/)).toBeOnTheScreen();
});

it("removes the calibration prompt once the accuracy recovers", async () => {
  await launchCameraAim({ pose: { accuracy: 1 } });

  await setPose({ accuracy: 3 });

  expect(screen.queryByText(/Compass accuracy is low/)).toBeNull();
});

it("shows a message and only the numbers without a heading sensor", async () => {
  await launchCameraAim({ pose: { hasSensor: false } });

  expect(screen.getByText(/no working compass/)).toBeOnTheScreen();
  expect(screen.getByText("291° WNW")).toBeOnTheScreen();
  expect(screen.getByText("17.7°")).toBeOnTheScreen();
  expect(screen.queryByTestId("compass-dial")).toBeNull();
});

it("aims overhead at a strike at 0 km", async () => {
  await launchCameraAim({ strike: buildSpriteStrike({ distanceKm: 0 }) });

  expect(screen.getByText("Overhead")).toBeOnTheScreen();
  expect(screen.getByText("90.0°")).toBeOnTheScreen();
});

it("reports a strike at 1,100 km as below the horizon", async () => {
  await launchCameraAim({ strike: buildSpriteStrike({ distanceKm: 1100 }) });

  expect(screen.getByText("Below the horizon")).toBeOnTheScreen();
});
