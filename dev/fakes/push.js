import { randomUUID } from "expo-crypto";
import { Platform } from "react-native";

import createFakeOpenEvents from "./createFakeOpenEvents";
import createFakePermission from "./createFakePermission";
import createFakeStore from "./createFakeStore";

export const useFakePushStore = createFakeStore("push", {
  permission: "undetermined",
  promptAnswer: "granted",
  /** The dev server rejects a token that starts with "rejected". */
  token: `fake-${randomUUID()}`,
  /** Whether the dev entry fetches and shows the dev server's pushes. */
  isDeliveryOn: true,
  /** Setting this to a message reports it as received. */
  lastPush: null,
  /** Setting this to {placeId} taps a notification. */
  pendingTap: null,
});

/** @type {import("~/services/contracts").PushService} */
export default {
  ...createFakePermission(useFakePushStore),
  platform: Platform.OS === "android" ? "android" : "ios",
  register: async () => useFakePushStore.getState().token,
  onTokenChange: (handler) =>
    useFakePushStore.subscribe((state) => state.token, handler),
  onReceive: (handler) =>
    useFakePushStore.subscribe((state) => state.lastPush, handler),
  onOpen: createFakeOpenEvents(useFakePushStore),
};
