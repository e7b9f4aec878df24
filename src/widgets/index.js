import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import * as Linking from "expo-linking";
import { defineTask } from "expo-task-manager";
import { Platform } from "react-native";

import { setApiUrl } from "~/network/client";

import fetchCurrentModel from "./fetchCurrentModel";
import keepNewerProximity from "./keepNewerProximity";
import { parseMapUrl } from "./mapUrl";
import { readModel, writeModel } from "./modelStorage";

const TASK_NAME = "nearbolt.refreshWidgets";
// The shortest interval that either system allows.
const TASK_INTERVAL_MIN = 15;

/** expo-widgets throws when it is evaluated on Android. */
function loadPlatformWidgets() {
  return Platform.OS === "ios" ? require("./ios") : require("./android");
}

function onOpen(handler) {
  function handleUrl(url) {
    const target = parseMapUrl(url);
    if (target) handler(target);
  }

  Linking.getInitialURL().then(handleUrl);
  const subscription = Linking.addEventListener("url", ({ url }) =>
    handleUrl(url),
  );
  return () => subscription.remove();
}

/**
 * Call this once, at module scope: the system runs the tasks that it registers
 * without mounting the app.
 *
 * @returns {import("~/services/contracts").WidgetService}
 */
export function createWidgetService({ apiUrl, secrets }) {
  const { drawWidgets, registerUpdateHandler } = loadPlatformWidgets();
  let updateCount = 0;

  async function update(nextModel) {
    updateCount += 1;
    const initialUpdateCount = updateCount;
    const model = keepNewerProximity(nextModel, await readModel());
    if (updateCount !== initialUpdateCount) return;
    await Promise.all([writeModel(model), drawWidgets(model)]);
  }

  async function refreshWidgets() {
    const initialUpdateCount = updateCount;
    const stored = await readModel();
    // After a failure, redrawing the stored model marks it stale when it is.
    const model = await fetchCurrentModel(stored, secrets).catch(() => stored);
    // An update during the request, such as Delete my data, takes precedence.
    if (updateCount === initialUpdateCount) await update(model);
  }

  setApiUrl(apiUrl);
  registerUpdateHandler?.(refreshWidgets);
  defineTask(TASK_NAME, async () => {
    await refreshWidgets();
    return BackgroundTaskResult.Success;
  });
  // Without the task, widgets still refresh while the app is open.
  registerTaskAsync(TASK_NAME, { minimumInterval: TASK_INTERVAL_MIN }).catch(
    () => {},
  );

  return { update, onOpen };
}
