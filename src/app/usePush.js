import { useEffect } from "react";

import useIsForeground from "~/hooks/useIsForeground";
import { useServices } from "~/services/ServicesContext";
import {
  setNotificationPermission,
  setPushToken,
  usePhoneStore,
} from "~/stores/phone";
import { restartPoller, usePollingStore } from "~/stores/polling";

function refreshLiveData() {
  restartPoller("proximity");
  restartPoller("strikes");
}

/** Keeps the notification permission and the push token current. */
export default function usePush() {
  const { push } = useServices();
  const isForeground = useIsForeground();
  const isGranted = usePhoneStore(
    (state) => state.notificationPermission === "granted",
  );
  const retryCount = usePollingStore((counters) => counters.registration);

  useEffect(() => {
    if (isForeground) push.getPermission().then(setNotificationPermission);
  }, [isForeground, push]);

  useEffect(() => {
    if (!isForeground || !isGranted) return;
    // Without a token, the place rows and Check my alerts report the failure.
    push.register().then(setPushToken, () => {});
  }, [isForeground, isGranted, retryCount, push]);

  useEffect(() => push.onTokenChange(setPushToken), [push]);
  useEffect(() => push.onReceive(refreshLiveData), [push]);
}
