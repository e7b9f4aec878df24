import { sendAnalyticsEvent } from "~/network/analytics";

import { useSettingsStore } from "./settings";

/** Counts one use of a feature, unless the user opted out. */
export default function trackEvent(name) {
  if (!useSettingsStore.getState().analyticsOn) return;
  // A lost count is not worth a retry or a message.
  sendAnalyticsEvent(name).catch(() => {});
}
