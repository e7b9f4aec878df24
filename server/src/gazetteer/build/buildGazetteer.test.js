import { spawnSync } from "node:child_process";
import { readdirSync, readFileSync } from "node:fs";
import { dirname, join } from "node:path";
import { fileURLToPath } from "node:url";
import { expect, it, vi } from "vitest";
import createTemporaryDirectory from "../../../test/support/createTemporaryDirectory.js";
import encodeOsmPbf from "../../../test/support/encodeOsmPbf.js";
import {
  buildGazetteerFile,
  buildLocality,
  buildOsmStreet,
  openTestGazetteer,
  writeStreetFile,
} from "../../../test/support/gazetteerBuilders.js";

const BUILD_SCRIPT = fileURLToPath(new URL("index.js", import.meta.url));
const CENTER = { lat: 28, lon: -82.4 };
const EXTRACT = encodeOsmPbf(buildOsmStreet({ name: "Oak Street" }));

it("combines several extracts", async () => {
  const otherExtract = encodeOsmPbf(buildOsmStreet({ name: "Oak Avenue" }));
  const path = await buildGazetteerFile({
    streetFiles: [writeStreetFile(EXTRACT), writeStreetFile(otherExtract)],
  });

  const gazetteer = await openTestGazetteer(path);

  expect(gazetteer.geocode({ query: "oak" })).toHaveLength(2);
});

it("reports its progress through an extract", async () => {
  const onProgress = vi.fn();

  await buildGazetteerFile({
    streetFiles: [writeStreetFile(EXTRACT, "florida.osm.pbf")],
    onProgress,
  });

  expect(onProgress).toHaveBeenCalledWith("florida.osm.pbf: 100%");
});

it.each([
  ["is empty", ""],
  ["is an HTML page", "<html>Not Found</html>"],
  ["is truncated", EXTRACT.subarray(0, -10)],
  ["has a corrupt block", Buffer.from(EXTRACT).fill(0, EXTRACT.length - 20)],
  ["has no streets", encodeOsmPbf([])],
])("names an extract that %s", async (description, content) => {
  const file = writeStreetFile(content);

  await expect(buildGazetteerFile({ streetFiles: [file] })).rejects.toThrow(
    `Cannot import ${file}`,
  );
});

it("names a directory given as an extract", async () => {
  const directory = createTemporaryDirectory();

  await expect(
    buildGazetteerFile({ streetFiles: [directory] }),
  ).rejects.toThrow(`Cannot import ${directory}`);
});

it("keeps the previous file when the build fails", async () => {
  const path = await buildGazetteerFile();
  const previousContent = readFileSync(path, "base64");

  const build = buildGazetteerFile({
    path,
    streetFiles: [writeStreetFile("corrupt")],
  });

  await expect(build).rejects.toThrow();
  expect(readFileSync(path, "base64")).toBe(previousContent);
});

it("replaces the previous file when the build succeeds", async () => {
  const path = await buildGazetteerFile();

  await buildGazetteerFile({
    path,
    localities: [buildLocality({ name: "Mango" })],
  });

  const gazetteer = await openTestGazetteer(path);
  expect(gazetteer.reverse(CENTER).locality).toBe("Mango");
});

it("leaves one complete file after concurrent builds", async () => {
  const path = join(createTemporaryDirectory(), "data", "gazetteer.sqlite");
  const options = { path, streetFiles: [writeStreetFile(EXTRACT)] };

  await Promise.all([buildGazetteerFile(options), buildGazetteerFile(options)]);

  const gazetteer = await openTestGazetteer(path);
  expect(gazetteer.reverse(CENTER).street).toBe("Oak Street");
  expect(readdirSync(dirname(path))).toEqual(["gazetteer.sqlite"]);
});

it("reports a missing extract relative to the directory of the npm command", () => {
  const directory = createTemporaryDirectory();

  const result = spawnSync(process.execPath, [BUILD_SCRIPT, "absent.osm.pbf"], {
    env: {
      INIT_CWD: directory,
      GAZETTEER_PATH: join(directory, "gazetteer.sqlite"),
    },
    encoding: "utf8",
  });

  expect(result).toMatchObject({
    status: 1,
    stderr: expect.stringContaining(
      `${join(directory, "absent.osm.pbf")}: no such file`,
    ),
  });
});
