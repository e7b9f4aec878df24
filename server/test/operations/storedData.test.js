import { readFileSync } from "node:fs";
import { join } from "node:path";
import Database from "better-sqlite3";
import { describe, expect, it } from "vitest";
import { getMinuteMs } from "../support/builders.js";
import createTemporaryDirectory from "../support/createTemporaryDirectory.js";
import createTestServer from "../support/createTestServer.js";

// The dump holds this Pro device, one minute after an alert for its place.
const DEVICE = { deviceId: "3f1c2a9e-5b7d-4c11-8e2a-6d9f0b4a7c35" };

function startOnDump(fileName) {
  const path = join(createTemporaryDirectory(), "released.sqlite");
  const dump = readFileSync(new URL(fileName, import.meta.url), "utf8");
  new Database(path).exec(dump).close();
  return createTestServer({
    env: { DATABASE_PATH: path },
    startMs: getMinuteMs(1),
  });
}

describe.each(["database.v1.sql"])("%s", (fileName) => {
  it("keeps its places and their state", async () => {
    const server = await startOnDump(fileName);

    expect(await server.getFirstPlace(DEVICE)).toMatchObject({
      name: "Marina",
      alertState: "active",
    });
  });

  it("keeps its strikes", async () => {
    const server = await startOnDump(fileName);

    const { proximity } = await server.getFirstPlace(DEVICE);

    expect(proximity.closestStrike.distanceKm).toBeCloseTo(8);
  });

  it("keeps its alert log", async () => {
    const server = await startOnDump(fileName);

    expect(await server.getAlerts(DEVICE)).toMatchObject([{ kind: "strike" }]);
  });
});
