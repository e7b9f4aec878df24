import { existsSync, readFileSync } from "node:fs";
import path from "node:path";

import { PROJECT_DIRECTORY } from "./runExpo.mjs";

const LIBRARY_MANIFEST = "android/src/main/AndroidManifest.xml";

function readLibraryManifests() {
  const lockPath = path.join(PROJECT_DIRECTORY, "package-lock.json");
  return Object.keys(JSON.parse(readFileSync(lockPath)).packages)
    .map((directory) =>
      path.join(PROJECT_DIRECTORY, directory, LIBRARY_MANIFEST),
    )
    .filter((filePath) => existsSync(filePath))
    .map((filePath) => readFileSync(filePath, "utf8"));
}

function getPermissionName(element) {
  return element.match(/name="[\w.]+\.(\w+)"/)[1];
}

/**
 * Returns the permissions of `appManifest` and of every npm package, less those
 * that it blocks. Gradle also merges those of Maven libraries, unseen here.
 */
export default function getAndroidPermissions(appManifest) {
  const manifests = [appManifest, ...readLibraryManifests()];
  const elements = manifests.join("").match(/<uses-permission[^>]+>/g);
  const blockedNames = elements
    .filter((element) => element.includes('tools:node="remove"'))
    .map(getPermissionName);
  const names = new Set(elements.map(getPermissionName));
  return [...names].filter((name) => !blockedNames.includes(name)).sort();
}
