import { registerRootComponent } from "expo";
import { Platform } from "react-native";

import DevProviders from "./shell/DevProviders";
import failRequestsWhileOffline from "./shell/failRequestsWhileOffline";

// Each root imports modules that throw when they load on the other platform.
const { default: Root } =
  Platform.OS === "web" ? require("./browser") : require("./phone");

failRequestsWhileOffline();

registerRootComponent(() => (
  <DevProviders>
    <Root />
  </DevProviders>
));
