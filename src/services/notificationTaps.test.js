import AsyncStorage from "@react-native-async-storage/async-storage";

import {
  deleteNotificationTaps,
  recordNotificationTap,
} from "./notificationTaps";

const recordTap = (date) =>
  recordNotificationTap({ request: { identifier: "marina" }, date });

it("recognizes a tap that is repeated after a later one", async () => {
  await recordTap(1000);
  await recordTap(2000);

  expect(await recordTap(1000)).toBe(false);
});

it("stores nothing after a deletion", async () => {
  await recordTap(1000);

  await deleteNotificationTaps();

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
