import { randomUUID } from "expo-crypto";
import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { openSettings } from "expo-linking";
import { Share } from "react-native";

function ignoreError() {}

// On Android, both calls reject once the activity and its window are destroyed.
function keepScreenAwake() {
  // With a shared tag, a late deactivation would cancel the next activation.
  const tag = randomUUID();
  const activation = activateKeepAwakeAsync(tag).catch(ignoreError);
  return () => {
    activation.then(() => deactivateKeepAwake(tag)).catch(ignoreError);
  };
}

/** @type {import("./contracts").SystemService} */
export default {
  openSettings,
  shareText: (message) => Share.share({ message }),
  playHaptic: () => notificationAsync(NotificationFeedbackType.Success),
  keepScreenAwake,
};
