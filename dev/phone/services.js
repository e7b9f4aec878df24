import createConnectivity from "~/services/createConnectivity";
import location from "~/services/location";
import orientation from "~/services/orientation";
import secrets from "~/services/secrets";
import system from "~/services/system";
import { createWidgetService } from "~/widgets";

import fakes from "../fakes";
import PhoneMap from "./PhoneMap";
import { API_URL } from "../shell/devServer";

const connectivitySources = [createConnectivity(API_URL), fakes.connectivity];

/** Reports the changes of the real connection and of the panel's switch. */
function onConnectivityChange(handler) {
  const unsubscribes = connectivitySources.map((source) =>
    source.onChange(handler),
  );
  return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
}

/** @type {import("~/services/contracts").Services} */
export default {
  apiUrl: API_URL,
  Map: PhoneMap,
  push: fakes.push,
  location,
  orientation,
  billing: fakes.billing,
  ads: fakes.ads,
  secrets,
  connectivity: { onChange: onConnectivityChange },
  system,
  widgets: createWidgetService({ apiUrl: API_URL, secrets }),
};
