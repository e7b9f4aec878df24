import { registerRootComponent } from "expo";
import Constants from "expo-constants";

import App from "~/app";
import ads from "~/services/ads";
import billing from "~/services/billing";
import createConnectivity from "~/services/createConnectivity";
import location from "~/services/location";
import GoogleMap from "~/services/map/GoogleMap";
import orientation from "~/services/orientation";
import push from "~/services/push";
import secrets from "~/services/secrets";
import system from "~/services/system";
import { createWidgetService } from "~/widgets";

const { apiUrl, releaseError } = Constants.expoConfig.extra;

// A development build can load this entry too, and a map with no key crashes.
if (releaseError) throw new Error(releaseError);

/** @type {import("~/services/contracts").Services} */
const services = {
  apiUrl,
  Map: GoogleMap,
  push,
  location,
  orientation,
  billing,
  ads,
  secrets,
  connectivity: createConnectivity(apiUrl),
  system,
  widgets: createWidgetService({ apiUrl, secrets }),
};

registerRootComponent(() => <App services={services} />);
