import { writeFileSync } from "node:fs";
import { join } from "node:path";
import Database from "better-sqlite3";
import { describe, expect, it } from "vitest";
import createTemporaryDirectory from "../../test/support/createTemporaryDirectory.js";
import {
  buildGazetteerFile,
  openTestGazetteer,
} from "../../test/support/gazetteerBuilders.js";
import waitUntil from "../../test/support/waitUntil.js";

function getAbsentPath() {
  return join(createTemporaryDirectory(), "absent");
}

describe("with a file", () => {
  it("is ready at once", async () => {
    const gazetteer = await openTestGazetteer(await buildGazetteerFile());

    expect(gazetteer.getStatus()).toBe("ready");
  });

  it("reports a corrupt file as failed", async () => {
    const path = getAbsentPath();
    writeFileSync(path, "not a SQLite database");

    const gazetteer = await openTestGazetteer(path);

    expect(gazetteer.getStatus()).toBe("failed");
  });

  it("reports another schema version as failed", async () => {
    const path = await buildGazetteerFile();
    new Database(path).exec("PRAGMA user_version = 999").close();

    const gazetteer = await openTestGazetteer(path);

    expect(gazetteer.getStatus()).toBe("failed");
  });
});

describe("without a file", () => {
  it("resolves before the build ends", async () => {
    const gazetteer = await openTestGazetteer(getAbsentPath());

    expect(gazetteer.getStatus()).toBe("building");
  });

  it("gives no street context during the build", async () => {
    const gazetteer = await openTestGazetteer(getAbsentPath());

    expect(gazetteer.reverse({ lat: 28, lon: -82.4 })).toEqual({
      street: null,
      locality: null,
    });
  });

  it("refuses to search during the build", async () => {
    const gazetteer = await openTestGazetteer(getAbsentPath());

    expect(() => gazetteer.geocode({ query: "tampa" })).toThrow("building");
  });

  it("reports a failed build", async () => {
    const gazetteer = await openTestGazetteer(getAbsentPath(), {
      streetFiles: [getAbsentPath()],
    });

    await waitUntil(() => gazetteer.getStatus() !== "building");

    expect(gazetteer.getStatus()).toBe("failed");
  });
});
