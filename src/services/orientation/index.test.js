import { watchHeadingAsync } from "expo-location";
import { Accelerometer, DeviceMotion, Magnetometer } from "expo-sensors";

import orientation from "./index";

jest.mock("expo-location", () => ({ watchHeadingAsync: jest.fn() }));
jest.mock("expo-sensors", () => ({
  Accelerometer: {},
  DeviceMotion: {},
  Magnetometer: {},
}));

const HEADING = { magHeading: 96, trueHeading: 90, accuracy: 3 };
const GRAVITY = { x: 0, y: 0, z: -9.81 };
const MAGNETIC_FIELD = { x: -25, y: 0, z: -38 };

/** The active listener of each sensor, and of `watchHeadingAsync`. */
const listeners = new Map();

function addListener(source, listener) {
  listeners.set(source, listener);
  return { remove: () => listeners.delete(source) };
}

const emitEvent = (source, event) => listeners.get(source)(event);
const flushPromises = () => jest.advanceTimersByTimeAsync(0);

async function startWatch() {
  const handler = jest.fn();
  const stopWatch = orientation.watchReadings(handler);
  await flushPromises();
  return { handler, stopWatch };
}

beforeEach(() => {
  listeners.clear();
  watchHeadingAsync.mockImplementation(async (listener) =>
    addListener(watchHeadingAsync, listener),
  );
  for (const sensor of [Accelerometer, DeviceMotion, Magnetometer]) {
    sensor.isAvailableAsync = jest.fn().mockResolvedValue(true);
    sensor.requestPermissionsAsync = jest.fn();
    sensor.setUpdateInterval = jest.fn();
    sensor.addListener = (listener) => addListener(sensor, listener);
  }
});

it("reports the latest value of every sensor", async () => {
  const { handler } = await startWatch();

  emitEvent(watchHeadingAsync, HEADING);
  emitEvent(DeviceMotion, { accelerationIncludingGravity: GRAVITY });
  emitEvent(Magnetometer, MAGNETIC_FIELD);

  expect(handler).toHaveBeenLastCalledWith({
    heading: HEADING,
    gravity: GRAVITY,
    magneticField: MAGNETIC_FIELD,
  });
});

it("ignores a motion event without gravity", async () => {
  const { handler } = await startWatch();

  emitEvent(DeviceMotion, { orientation: 0 });

  expect(handler).not.toHaveBeenCalled();
});

it("negates the accelerometer on a phone without a gyroscope", async () => {
  DeviceMotion.isAvailableAsync.mockResolvedValue(false);
  const { handler } = await startWatch();

  emitEvent(Accelerometer, { x: 0.1, y: -0.2, z: 0.97 });

  expect(handler).toHaveBeenLastCalledWith({
    gravity: { x: -0.1, y: 0.2, z: -0.97 },
  });
});

it("does not request the activity recognition permission", async () => {
  await startWatch();

  expect(DeviceMotion.requestPermissionsAsync).not.toHaveBeenCalled();
});

it("reports null without a magnetometer", async () => {
  Magnetometer.isAvailableAsync.mockResolvedValue(false);

  const { handler } = await startWatch();

  expect(handler.mock.calls).toEqual([[null]]);
});

it("reports null when the availability check rejects", async () => {
  Magnetometer.isAvailableAsync.mockRejectedValue(new Error("Context lost"));

  const { handler } = await startWatch();

  expect(handler.mock.calls).toEqual([[null]]);
});

it("reports null and stops when the heading watch reports an error", async () => {
  const { handler } = await startWatch();
  const [, reportError] = watchHeadingAsync.mock.lastCall;

  reportError("Heading updates are unavailable");

  expect(handler.mock.calls).toEqual([[null]]);
  expect(listeners.size).toBe(0);
});

it("reports the vectors when the heading watch has no permission", async () => {
  watchHeadingAsync.mockRejectedValue(new Error("Location permission denied"));
  const { handler } = await startWatch();

  emitEvent(Magnetometer, MAGNETIC_FIELD);

  expect(handler.mock.calls).toEqual([[{ magneticField: MAGNETIC_FIELD }]]);
});

it("removes every listener when stopped", async () => {
  const { stopWatch } = await startWatch();

  stopWatch();

  expect(listeners.size).toBe(0);
});

it("adds no listener when stopped during the availability check", async () => {
  const stopWatch = orientation.watchReadings(jest.fn());

  stopWatch();
  await flushPromises();

  expect(listeners.size).toBe(0);
});

it("removes a heading watch that resolves after the stop", async () => {
  const subscription = { remove: jest.fn() };
  let resolveWatch;
  watchHeadingAsync.mockReturnValue(
    new Promise((resolve) => (resolveWatch = resolve)),
  );
  const { stopWatch } = await startWatch();

  stopWatch();
  resolveWatch(subscription);
  await flushPromises();

  expect(subscription.remove).toHaveBeenCalledTimes(1);
});
