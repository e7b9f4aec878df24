import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { openSettings } from "expo-linking";
import { Share } from "react-native";

const KEEP_AWAKE_TAG = "nearbolt";

function keepScreenAwake() {
  const activation = activateKeepAwakeAsync(KEEP_AWAKE_TAG);
  return () => {
    activation.then(() => deactivateKeepAwake(KEEP_AWAKE_TAG));
  };
}

/** @type {import("./contracts").SystemService} */
export default {
  openSettings,
  shareText: (message) => Share.share({ message }),
  playHaptic: () => notificationAsync(NotificationFeedbackType.Success),
  keepScreenAwake,
};
