import { execFile } from "node:child_process";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";

export const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, "../..");

/** Placeholders. Nothing is compiled or run, so no service receives them. */
export const RELEASE_ENV = {
  EXPO_PUBLIC_API_URL: "https://api.nearbolt.invalid",
  GOOGLE_MAPS_ANDROID_KEY: "android-maps-key",
  GOOGLE_MAPS_IOS_KEY: "ios-maps-key",
};

const BASE_ENV = {
  PATH: process.env.PATH,
  HOME: process.env.HOME,
  TMPDIR: process.env.TMPDIR,
  CI: "1",
  EXPO_NO_DOTENV: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_OFFLINE: "1",
};

/** Returns a directory that is deleted when the process exits. */
export function createTemporaryDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), "nearbolt-release-"));
  process.on("exit", () => rmSync(directory, { recursive: true, force: true }));
  return directory;
}

/** Runs the Expo CLI with `env`, and none of the caller's own build settings. */
export async function runExpo(args, { env, cwd = PROJECT_DIRECTORY }) {
  const options = { cwd, env: { ...BASE_ENV, ...env } };
  try {
    await promisify(execFile)("npx", ["--no", "--", "expo", ...args], options);
  } catch (error) {
    // The message includes stderr. The error's stdout is pages of progress bars.
    throw new Error(error.message);
  }
}
