import * as Location from "expo-location";

import location from "./location";

jest.mock("expo-location", () => ({
  Accuracy: { Balanced: 3 },
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const GRANTED = { status: "granted", granted: true, canAskAgain: true };
const FIX = { coords: { latitude: 27.95, longitude: -82.46 } };
const POSITION = { lat: 27.95, lon: -82.46 };

const handler = jest.fn();
const removeWatch = jest.fn();

const advanceToNextCheck = () => jest.advanceTimersByTimeAsync(10_000);

async function startWatch() {
  const stopWatch = location.watchPosition(handler);
  await jest.advanceTimersByTimeAsync(0);
  return stopWatch;
}

function getNativeWatch() {
  const [, emitFix, emitError] = Location.watchPositionAsync.mock.lastCall;
  return { emitFix, emitError };
}

beforeEach(() => {
  jest.clearAllMocks();
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
  Location.watchPositionAsync.mockResolvedValue({ remove: removeWatch });
});

describe("permission", () => {
  it.each([
    [{ android: { accuracy: "fine" } }, true],
    [{ android: { accuracy: "coarse" } }, false],
    [{ ios: { accuracy: "full" } }, true],
    [{ ios: { accuracy: "reduced" } }, false],
  ])("reads %j as isPrecise %s", async (details, isPrecise) => {
    Location.getForegroundPermissionsAsync.mockResolvedValue({
      ...GRANTED,
      ...details,
    });

    expect(await location.getPermission()).toEqual({
      status: "granted",
      isPrecise,
    });
  });

  it("resolves to the answer to the foreground prompt", async () => {
    Location.requestForegroundPermissionsAsync.mockResolvedValue({
      status: "denied",
      granted: false,
      canAskAgain: false,
    });

    expect(await location.requestPermission()).toMatchObject({
      status: "blocked",
    });
  });
});

describe("watchPosition", () => {
  it("reports a recent last known position at once", async () => {
    Location.getLastKnownPositionAsync.mockResolvedValue(FIX);

    await startWatch();

    expect(handler.mock.calls).toEqual([[POSITION]]);
  });

  it("reports nothing before the first fix", async () => {
    await startWatch();

    expect(handler).not.toHaveBeenCalled();
  });

  it("reports fixes after the last known position has failed", async () => {
    Location.getLastKnownPositionAsync.mockRejectedValue(new Error("Failed"));
    await startWatch();

    getNativeWatch().emitFix(FIX);

    expect(handler.mock.calls).toEqual([[POSITION]]);
  });

  it("keeps one native watch while it works", async () => {
    await startWatch();

    await advanceToNextCheck();

    expect(Location.watchPositionAsync).toHaveBeenCalledTimes(1);
  });

  it("reports null when the native watch cannot start", async () => {
    Location.watchPositionAsync.mockRejectedValue(new Error("Unauthorized"));

    await startWatch();

    expect(handler.mock.calls).toEqual([[null]]);
  });

  it("reports null when the native watch fails", async () => {
    await startWatch();

    getNativeWatch().emitError("Location is unavailable");

    expect(handler.mock.calls).toEqual([[null]]);
  });

  it("replaces a native watch that has failed", async () => {
    await startWatch();
    getNativeWatch().emitError("Location is unavailable");

    await advanceToNextCheck();
    getNativeWatch().emitFix(FIX);

    expect(handler).toHaveBeenLastCalledWith(POSITION);
  });

  it("reports null when location services are turned off", async () => {
    await startWatch();
    getNativeWatch().emitFix(FIX);

    Location.hasServicesEnabledAsync.mockResolvedValue(false);
    await advanceToNextCheck();

    expect(handler).toHaveBeenLastCalledWith(null);
  });

  it("reports fixes once location services are turned on", async () => {
    Location.hasServicesEnabledAsync.mockResolvedValueOnce(false);
    await startWatch();

    await advanceToNextCheck();
    getNativeWatch().emitFix(FIX);

    expect(handler.mock.calls).toEqual([[null], [POSITION]]);
  });

  it("removes the native watch when it is stopped", async () => {
    const stopWatch = await startWatch();

    stopWatch();
    await advanceToNextCheck();

    expect(removeWatch).toHaveBeenCalledTimes(1);
  });

  it("reports no fix after it is stopped", async () => {
    const stopWatch = await startWatch();

    stopWatch();
    getNativeWatch().emitFix(FIX);

    expect(handler).not.toHaveBeenCalled();
  });

  it("starts no native watch when it is stopped at once", async () => {
    const stopWatch = location.watchPosition(handler);

    stopWatch();
    await advanceToNextCheck();

    expect(Location.watchPositionAsync).not.toHaveBeenCalled();
  });
});
