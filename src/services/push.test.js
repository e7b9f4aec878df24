import AsyncStorage from "@react-native-async-storage/async-storage";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import push from "./push";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { NONE: 2, HIGH: 6 },
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  addPushTokenListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const GRANTED = { status: "granted", granted: true, canAskAgain: true };
const [foregroundHandler] = Notifications.setNotificationHandler.mock.lastCall;

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

function buildResponse({ data = { placeId: "marina" }, date = 1000 } = {}) {
  const request = { identifier: "marina", content: { data } };
  return { notification: { request, date } };
}

function emitEvent(addListener, event) {
  const [listener] = addListener.mock.lastCall;
  listener(event);
  return flushPromises();
}

function emitTap(response) {
  return emitEvent(
    Notifications.addNotificationResponseReceivedListener,
    response,
  );
}

/** Returns the service as a new process loads it: only stored data survives. */
function reloadPush() {
  let reloadedPush;
  jest.isolateModules(() => {
    reloadedPush = jest.requireActual("./push").default;
  });
  return reloadedPush;
}

beforeEach(() => {
  jest.clearAllMocks();
  Notifications.getPermissionsAsync.mockResolvedValue(GRANTED);
  Notifications.requestPermissionsAsync.mockResolvedValue(GRANTED);
  Notifications.getNotificationChannelAsync.mockResolvedValue(null);
  Notifications.getLastNotificationResponse.mockReturnValue(null);
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ data: "token-1" });
});

describe("permission", () => {
  it("asks for alerts and sound, and no badge", async () => {
    await push.requestPermission();

    expect(Notifications.requestPermissionsAsync).toHaveBeenCalledWith({
      ios: { allowAlert: true, allowSound: true },
    });
  });

  it("is granted before the channel exists", async () => {
    expect(await push.getPermission()).toEqual({ status: "granted" });
  });

  it("is blocked by a disabled channel on Android only", async () => {
    Notifications.getNotificationChannelAsync.mockResolvedValue({
      importance: Notifications.AndroidImportance.NONE,
    });

    expect(await push.getPermission()).toEqual({
      status: Platform.select({ android: "blocked", ios: "granted" }),
    });
  });
});

describe("registration", () => {
  it("resolves to the device push token", async () => {
    expect(await push.register()).toBe("token-1");
  });

  it.each(["requestPermission", "register"])(
    "%s creates the server's channel on Android only",
    async (methodName) => {
      const channel = expect.objectContaining({
        name: "Lightning alerts",
        importance: Notifications.AndroidImportance.HIGH,
      });

      await push[methodName]();

      expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual(
        Platform.select({ android: [["lightning-alerts", channel]], ios: [] }),
      );
    },
  );

  it("reports a rotated token", async () => {
    const handler = jest.fn();
    push.onTokenChange(handler);

    await emitEvent(Notifications.addPushTokenListener, { data: "token-2" });

    expect(handler.mock.calls).toEqual([["token-2"]]);
  });
});

describe("a push in the foreground", () => {
  it("shows a banner with sound", async () => {
    expect(await foregroundHandler.handleNotification()).toEqual({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    });
  });

  it("is reported", async () => {
    const handler = jest.fn();
    push.onReceive(handler);

    await emitEvent(Notifications.addNotificationReceivedListener, {});

    expect(handler).toHaveBeenCalledTimes(1);
  });
});

describe("onOpen", () => {
  const handler = jest.fn();

  it("reports the place of a tapped alert", async () => {
    push.onOpen(handler);

    await emitTap(buildResponse());

    expect(handler.mock.calls).toEqual([[{ placeId: "marina" }]]);
  });

  it("reports a tapped push that has no data", async () => {
    push.onOpen(handler);

    await emitTap(buildResponse({ data: null }));

    expect(handler.mock.calls).toEqual([[{ placeId: undefined }]]);
  });

  it("reports the tap that launched the app", async () => {
    Notifications.getLastNotificationResponse.mockReturnValue(buildResponse());

    push.onOpen(handler);
    await flushPromises();

    expect(handler.mock.calls).toEqual([[{ placeId: "marina" }]]);
  });

  it("reports a cold-start tap once when the listener repeats it", async () => {
    Notifications.getLastNotificationResponse.mockReturnValue(buildResponse());
    push.onOpen(handler);

    await emitTap(buildResponse());

    expect(handler).toHaveBeenCalledTimes(1);
  });

  it("ignores a cold-start tap that the next launch repeats", async () => {
    Notifications.getLastNotificationResponse.mockReturnValue(buildResponse());
    push.onOpen(handler);
    await flushPromises();

    reloadPush().onOpen(handler);
    await flushPromises();

    expect(Notifications.getLastNotificationResponse).toHaveBeenCalledTimes(2);
    expect(handler).toHaveBeenCalledTimes(1);
  });

  it("reports a later alert that has the same identifier", async () => {
    push.onOpen(handler);

    await emitTap(buildResponse({ date: 1000 }));
    await emitTap(buildResponse({ date: 2000 }));

    expect(handler).toHaveBeenCalledTimes(2);
  });

  it("reports a tap when storage fails", async () => {
    AsyncStorage.setItem.mockRejectedValueOnce(new Error("Disk is full"));
    push.onOpen(handler);

    await emitTap(buildResponse());

    expect(handler).toHaveBeenCalledTimes(1);
  });
});

it.each([
  ["onTokenChange", Notifications.addPushTokenListener],
  ["onReceive", Notifications.addNotificationReceivedListener],
  ["onOpen", Notifications.addNotificationResponseReceivedListener],
])("%s removes its listener on unsubscribe", (methodName, addListener) => {
  const remove = jest.fn();
  addListener.mockReturnValueOnce({ remove });
  const unsubscribe = push[methodName](jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(1);
});
