import { execFileSync } from "node:child_process";
import { createContext, runInContext } from "node:vm";

// As in the Metro configuration with which expo-widgets builds the runtime.
const STUBS = {
  expo: require("expo-widgets/bundle/expo-module-stub"),
  react: require("expo-widgets/bundle/react-stub"),
  "react/jsx-runtime": require("expo-widgets/bundle/jsx-runtime-stub"),
  "react-native": {},
};

/**
 * Returns a context that holds only the JavaScript runtime of the iOS widget
 * extension, so a layout that uses anything else fails as it would on a phone.
 */
export default function createExtensionContext() {
  const runtime = execFileSync("npx", [
    "esbuild",
    require.resolve("expo-widgets/bundle/index"),
    "--bundle",
    "--jsx=automatic",
    "--log-level=error",
    ...Object.keys(STUBS).map((name) => `--external:${name}`),
  ]);
  const context = createContext({ require: (name) => STUBS[name] });
  runInContext(runtime.toString(), context);
  delete context.require;
  return context;
}
