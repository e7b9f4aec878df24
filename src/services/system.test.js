import { notificationAsync } from "expo-haptics";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { openSettings } from "expo-linking";
import { Share } from "react-native";

import system from "./system";

jest.mock("expo-haptics", () => ({
  NotificationFeedbackType: { Success: "success" },
  notificationAsync: jest.fn(),
}));
jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock("expo-linking", () => ({ openSettings: jest.fn() }));

it("opens the app's system settings", async () => {
  await system.openSettings();

  expect(openSettings).toHaveBeenCalledTimes(1);
});

it("passes text to the share sheet", async () => {
  jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });

  await system.shareText("Alert log");

  expect(Share.share).toHaveBeenCalledWith({ message: "Alert log" });
});

it("plays the success haptic", async () => {
  await system.playHaptic();

  expect(notificationAsync).toHaveBeenCalledWith("success");
});

describe("keepScreenAwake", () => {
  let activeTags;

  beforeEach(() => {
    activeTags = new Set();
    activateKeepAwakeAsync.mockImplementation(async (tag) =>
      activeTags.add(tag),
    );
    deactivateKeepAwake.mockImplementation(async (tag) =>
      activeTags.delete(tag),
    );
  });

  it("deactivates its tag on release", async () => {
    const releaseScreen = system.keepScreenAwake();

    releaseScreen();
    await jest.advanceTimersByTimeAsync(0);

    expect(activeTags.size).toBe(0);
  });

  it("stays active when a new request follows a release at once", async () => {
    const releaseScreen = system.keepScreenAwake();

    releaseScreen();
    system.keepScreenAwake();
    await jest.advanceTimersByTimeAsync(0);

    expect(activeTags.size).toBe(1);
  });
});
