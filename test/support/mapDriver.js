import { fireEvent, screen, within } from "@testing-library/react-native";
import MapView from "react-native-maps";

import getRegionAround from "~/lib/viewport/getRegionAround";
import { toNativePoint, toNativeRegion } from "~/services/map/nativeGeometry";

import { advanceTime, flushUpdates, launchApp } from "./appDriver";

// Like a native map, report the region once the camera has moved there.
const animateToRegion = jest
  .spyOn(MapView.prototype, "animateToRegion")
  .mockImplementation(function reportRegion(region) {
    setTimeout(() => this.props.onRegionChangeComplete(region, {}));
  });

beforeEach(() => animateToRegion.mockClear());

/** Waits out the viewport's debounce. */
export const settleViewport = () => advanceTime({ seconds: 0.25 });

/** Launches the app and waits until the map shows its first region. */
export async function launchMap(options) {
  const api = await launchApp(options);
  await settleViewport();
  return api;
}

export async function reportNativeRegion(region) {
  fireEvent(screen.getByTestId("map"), "regionChangeComplete", {
    nativeEvent: { region, isGesture: true },
  });
  await settleViewport();
}

export function panMap(center, spanKm = 90) {
  return reportNativeRegion(toNativeRegion(getRegionAround(center, spanKm)));
}

/** `eventName` is "press" or "longPress". */
export async function touchMap(eventName, point) {
  fireEvent(screen.getByTestId("map"), eventName, {
    nativeEvent: { coordinate: toNativePoint(point) },
  });
  await flushUpdates();
}

export function getCameraRegion() {
  return animateToRegion.mock.lastCall[0];
}

export function expectCameraAt({ lat, lon }) {
  expect(getCameraRegion()).toMatchObject({
    latitude: expect.closeTo(lat, 4),
    longitude: expect.closeTo(lon, 4),
  });
}

/** Returns the sorted symbol names of the strikes and count circles on the map. */
export function getStrikeSymbols() {
  return screen
    .queryAllByTestId(/^marker-(dot|ground|cloud|count)/)
    .map((marker) => marker.props.testID.replace("marker-", ""))
    .sort();
}

export function getCard() {
  return within(screen.getByTestId("closest-strike-card"));
}
