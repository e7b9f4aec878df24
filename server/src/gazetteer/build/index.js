import { resolve } from "node:path";
import { fileURLToPath } from "node:url";
import buildGazetteer from "./buildGazetteer.js";
import readLocalities from "./readLocalities.js";
import readPostcodes from "./readPostcodes.js";

const DEFAULT_PATH = fileURLToPath(
  new URL("../../../data/gazetteer.sqlite", import.meta.url),
);

// npm runs a script in the package's directory; INIT_CWD is where the command was typed.
const commandDirectory = process.env.INIT_CWD ?? process.cwd();

try {
  await buildGazetteer({
    // Resolved against the working directory, as the server resolves it.
    path: resolve(process.env.GAZETTEER_PATH || DEFAULT_PATH),
    localities: readLocalities(),
    postcodes: readPostcodes(),
    streetFiles: process.argv
      .slice(2)
      .map((file) => resolve(commandDirectory, file)),
    onProgress: console.log,
  });
  console.log("Done. Restart a running server to load the new file.");
} catch (error) {
  console.error(`${error.message}\nThe gazetteer was not changed.`);
  process.exitCode = 1;
}
