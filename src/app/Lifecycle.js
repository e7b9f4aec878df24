import { useEffect } from "react";

import trackEvent from "~/stores/trackEvent";

import useConnectivity from "./useConnectivity";
import useDataSourcesPolling from "./useDataSourcesPolling";
import useEntitlementCheck from "./useEntitlementCheck";
import useLocationWatch from "./useLocationWatch";
import useProximityPolling from "./useProximityPolling";
import usePush from "./usePush";
import useRefreshReset from "./useRefreshReset";
import useRegistrationSync from "./useRegistrationSync";
import useWidgetSync from "./useWidgetSync";

/** Runs the app-wide effects. It is a leaf, so they re-render no screen. */
export default function Lifecycle() {
  useConnectivity();
  useLocationWatch();
  usePush();
  useProximityPolling();
  useRegistrationSync();
  useDataSourcesPolling();
  useEntitlementCheck();
  useRefreshReset();
  useWidgetSync();
  useEffect(() => trackEvent("appOpened"), []);
  return null;
}
