import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { t } from "~/i18n";

import getPermissionStatus from "./getPermissionStatus";
import { recordNotificationTap } from "./notificationTaps";

// The server names the same channel in each FCM message.
const CHANNEL_ID = "lightning-alerts";
// The default request also asks for a badge, which the app never sets.
const PERMISSION_REQUEST = { ios: { allowAlert: true, allowSound: true } };

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    // Without sound, Android also suppresses the banner.
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

async function createChannel() {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: t("common.notificationChannel.name"),
    description: t("common.notificationChannel.description"),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** Android lets the user turn off a channel while the permission stays granted. */
async function isChannelBlocked() {
  if (Platform.OS !== "android") return false;
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

async function parsePermission(response) {
  const isBlocked = await isChannelBlocked();
  return { status: isBlocked ? "blocked" : getPermissionStatus(response) };
}

async function getPermission() {
  return parsePermission(await Notifications.getPermissionsAsync());
}

async function requestPermission() {
  await createChannel();
  return parsePermission(
    await Notifications.requestPermissionsAsync(PERMISSION_REQUEST),
  );
}

async function register() {
  await createChannel();
  const token = await Notifications.getDevicePushTokenAsync();
  return token.data;
}

function onTokenChange(handler) {
  const subscription = Notifications.addPushTokenListener((token) =>
    handler(token.data),
  );
  return () => subscription.remove();
}

function onReceive(handler) {
  const subscription = Notifications.addNotificationReceivedListener(handler);
  return () => subscription.remove();
}

function onOpen(handler) {
  // The listener and the stored response can report the same tap.
  async function handleResponse({ notification }) {
    Notifications.clearLastNotificationResponse();
    const isFirstTap = await recordNotificationTap(notification);
    if (!isFirstTap) return;
    handler({ placeId: notification.request.content.data?.placeId });
  }

  const subscription =
    Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}

/** @type {import("./contracts").PushService} */
export default {
  platform: Platform.OS,
  getPermission,
  requestPermission,
  register,
  onTokenChange,
  onReceive,
  onOpen,
};
