import { execFile } from "node:child_process";
import { existsSync } from "node:fs";
import { resolve } from "node:path";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";
import createGazetteerRepository from "./createGazetteerRepository.js";
import { findNearestLocality, findNearestStreet } from "./findNearest.js";
import openGazetteerDatabase from "./openGazetteerDatabase.js";
import searchGazetteer from "./search/searchGazetteer.js";

const BUILD_SCRIPT = fileURLToPath(new URL("build/index.js", import.meta.url));

/** A child process keeps the build off the event loop, and returns its memory on exit. */
function runBuildProcess({ path, streetFiles, signal }) {
  return promisify(execFile)(process.execPath, [BUILD_SCRIPT, ...streetFiles], {
    env: { ...process.env, GAZETTEER_PATH: resolve(path) },
    signal,
  });
}

/**
 * Opens the gazetteer at `path`. A missing file is built in the background,
 * from the bundled localities and the optional `streetFiles`. Alerts must not
 * depend on the gazetteer, so a failure is logged and never thrown.
 */
export default async function openGazetteer({
  path,
  logger,
  streetFiles = [],
}) {
  const buildController = new AbortController();
  let status = "building";
  let database = null;
  let repository = null;

  async function loadFile() {
    const { signal } = buildController;
    try {
      if (!existsSync(path)) {
        logger.info({ path }, "Building the gazetteer in the background");
        await runBuildProcess({ path, streetFiles, signal });
        logger.info({ path }, "Gazetteer built");
      }
      database = openGazetteerDatabase(path);
      repository = createGazetteerRepository(database);
      status = "ready";
    } catch (error) {
      status = "failed";
      if (signal.aborted) return;
      logger.error(
        { err: error, path },
        "Gazetteer unavailable: run `npm run gazetteer:build` and restart",
      );
    }
  }

  // Not awaited: an existing file opens synchronously, and a build must not delay start-up.
  loadFile();

  return {
    /** Throws unless the status is "ready": an empty list would mean that nothing matches. */
    geocode(request) {
      if (!repository) {
        throw new Error(`geocode requires status "ready", found "${status}"`);
      }
      return searchGazetteer(repository, request);
    },

    reverse(position) {
      if (!repository) return { street: null, locality: null };
      return {
        street: findNearestStreet(repository, position)?.name ?? null,
        locality: findNearestLocality(repository, position)?.name ?? null,
      };
    },

    getAttributions: () => repository?.getAttributions() ?? [],

    getStatus: () => status,

    close() {
      buildController.abort();
      repository = null;
      database?.close();
    },
  };
}
