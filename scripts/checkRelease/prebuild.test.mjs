// Generates both native projects outside the repository and inspects them.
import assert from "node:assert/strict";
import { cp, readFile, symlink } from "node:fs/promises";
import path from "node:path";
import { describe, it } from "node:test";

import getAndroidPermissions from "./getAndroidPermissions.mjs";
import {
  createTemporaryDirectory,
  PROJECT_DIRECTORY,
  RELEASE_ENV,
  runExpo,
} from "./runExpo.mjs";

const PREBUILD_INPUTS = [
  "app.config.js",
  "app.json",
  "package.json",
  "src",
  "widgetPlugins.js",
];
const MANIFEST = "android/app/src/main/AndroidManifest.xml";
const INFO_PLIST = "ios/Nearbolt/Info.plist";
const ENTITLEMENTS = "ios/Nearbolt/Nearbolt.entitlements";

const temporaryDirectory = createTemporaryDirectory();

/** Runs `expo prebuild` in a copy, and returns a function that reads its files. */
async function runPrebuild(name, env) {
  const cwd = path.join(temporaryDirectory, name);
  for (const input of PREBUILD_INPUTS) {
    await cp(path.join(PROJECT_DIRECTORY, input), path.join(cwd, input), {
      recursive: true,
    });
  }
  await symlink(
    path.join(PROJECT_DIRECTORY, "node_modules"),
    path.join(cwd, "node_modules"),
  );
  await runExpo(["prebuild", "--no-install"], { cwd, env });
  return (filePath) => readFile(path.join(cwd, filePath), "utf8");
}

const readRelease = await runPrebuild("release", RELEASE_ENV);

describe("build settings", () => {
  it("fails by default, and names each missing variable", async () => {
    await assert.rejects(runPrebuild("no-settings", {}), {
      message:
        /Set EXPO_PUBLIC_API_URL, GOOGLE_MAPS_ANDROID_KEY, GOOGLE_MAPS_IOS_KEY /,
    });
  });

  it("fails with a plain HTTP API URL", async () => {
    const env = {
      ...RELEASE_ENV,
      EXPO_PUBLIC_API_URL: "http://api.nearbolt.invalid",
    };

    await assert.rejects(runPrebuild("plain-http", env), {
      message: /EXPO_PUBLIC_API_URL must start with https/,
    });
  });

  it("fails to bundle a release of the development variant without them", async () => {
    const bundlePath = path.join(temporaryDirectory, "index.android.bundle");
    const args = [
      "export:embed",
      "--platform",
      "android",
      "--dev",
      "false",
      "--bundle-output",
      bundlePath,
    ];

    await assert.rejects(
      runExpo(args, { env: { APP_VARIANT: "development" } }),
      {
        message: /Set EXPO_PUBLIC_API_URL/,
      },
    );
  });

  it("needs none for a development build, which uses the APNs sandbox", async () => {
    const readDevelopment = await runPrebuild("development", {
      APP_VARIANT: "development",
    });

    assert.match(
      await readDevelopment(ENTITLEMENTS),
      /aps-environment<\/key>\s*<string>development</,
    );
  });
});

describe("the Android project", () => {
  it("requests only the permissions that the app uses", async () => {
    const manifest = await readRelease(MANIFEST);

    assert.deepEqual(getAndroidPermissions(manifest), [
      "ACCESS_COARSE_LOCATION",
      "ACCESS_FINE_LOCATION",
      "ACCESS_NETWORK_STATE",
      "HIGH_SAMPLING_RATE_SENSORS",
      "INTERNET",
      "POST_NOTIFICATIONS",
      "RECEIVE_BOOT_COMPLETED",
      "VIBRATE",
    ]);
  });

  it("declares a receiver for each of the two widgets", async () => {
    const manifest = await readRelease(MANIFEST);

    assert.equal(manifest.match(/"android.appwidget.provider"/g).length, 2);
  });

  it("has the Maps key", async () => {
    assert.match(
      await readRelease(MANIFEST),
      /geo.API_KEY" android:value="android-maps-key"/,
    );
  });

  it("opens nearbolt:// links", async () => {
    assert.match(await readRelease(MANIFEST), /android:scheme="nearbolt"/);
  });

  it("draws edge to edge", async () => {
    assert.match(
      await readRelease("android/gradle.properties"),
      /^edgeToEdgeEnabled=true/m,
    );
  });
});

describe("the iOS project", () => {
  it("describes only the permissions that the app uses", async () => {
    const infoPlist = await readRelease(INFO_PLIST);

    assert.deepEqual(infoPlist.match(/\w+UsageDescription/g).sort(), [
      // A build phase of expo-dev-launcher removes this one from a release.
      "NSLocalNetworkUsageDescription",
      "NSLocationWhenInUseUsageDescription",
      "NSMotionUsageDescription",
    ]);
  });

  it("has no background location mode", async () => {
    assert.doesNotMatch(await readRelease(INFO_PLIST), /<string>location</);
  });

  it("has the widget extension target", async () => {
    assert.match(
      await readRelease("ios/Nearbolt.xcodeproj/project.pbxproj"),
      /productType = "com.apple.product-type.app-extension"/,
    );
  });

  it("uses the production APNs environment", async () => {
    assert.match(
      await readRelease(ENTITLEMENTS),
      /aps-environment<\/key>\s*<string>production</,
    );
  });

  it("may send time-sensitive notifications", async () => {
    assert.match(
      await readRelease(ENTITLEMENTS),
      /time-sensitive<\/key>\s*<true/,
    );
  });

  it("has the Maps key", async () => {
    assert.match(
      await readRelease("ios/Nearbolt/AppDelegate.swift"),
      /provideAPIKey\("ios-maps-key"\)/,
    );
  });

  it("opens nearbolt:// links", async () => {
    assert.match(await readRelease(INFO_PLIST), /<string>nearbolt</);
  });
});
