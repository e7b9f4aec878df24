// Exports both release bundles and reads their contents from the source maps.
import assert from "node:assert/strict";
import { readFileSync, statSync } from "node:fs";
import path from "node:path";
import { describe, it } from "node:test";

import describeBundle from "./describeBundle.mjs";
import { createTemporaryDirectory, RELEASE_ENV, runExpo } from "./runExpo.mjs";

const PLATFORMS = ["ios", "android"];
const DEV_MODULE_PATTERN = /^\/(dev|server|test|e2e)\//;
const PREVIEW_PACKAGE_PATTERN = /node_modules\/(leaflet|react-native-web)\//;
// React Native ships no Hermes compiler for Linux on Arm.
const HAS_HERMES_COMPILER =
  process.platform !== "linux" || process.arch === "x64";

const outputDirectory = createTemporaryDirectory();

function readOutputJson(filePath) {
  return JSON.parse(readFileSync(path.join(outputDirectory, filePath)));
}

function getOutputBytes(filePaths) {
  return [...new Set(filePaths)]
    .map((filePath) => statSync(path.join(outputDirectory, filePath)).size)
    .reduce((total, size) => total + size, 0);
}

await runExpo(
  [
    "export",
    ...PLATFORMS.flatMap((platform) => ["--platform", platform]),
    ...(HAS_HERMES_COMPILER ? [] : ["--no-bytecode"]),
    "--output-dir",
    outputDirectory,
    "--source-maps",
  ],
  { env: RELEASE_ENV },
);
const { fileMetadata } = readOutputJson("metadata.json");

for (const platform of PLATFORMS) {
  const { bundle, assets } = fileMetadata[platform];
  const sourceMap = readOutputJson(`${bundle}.map`);
  const findSources = (pattern) =>
    sourceMap.sources.filter((source) => pattern.test(source));

  describe(`the ${platform} bundle`, () => {
    // This also proves the path format that DEV_MODULE_PATTERN relies on.
    it("contains the app", (context) => {
      const reportLines = describeBundle({
        bundleBytes: getOutputBytes([bundle]),
        assetBytes: getOutputBytes(assets.map((asset) => asset.path)),
        sourceMap,
      });
      reportLines.forEach((line) => context.diagnostic(line));

      assert.ok(sourceMap.sources.includes("/src/app/index.js"));
    });

    it("contains no dev, server or test module", () => {
      assert.deepEqual(findSources(DEV_MODULE_PATTERN), []);
    });

    it("contains no package of the browser preview", () => {
      assert.deepEqual(findSources(PREVIEW_PACKAGE_PATTERN), []);
    });
  });
}
