import { createServer } from "node:http";
import { expect, it } from "vitest";
import startLoopbackServer from "../../test/support/startLoopbackServer.js";
import createRadarSource from "./createRadarSource.js";

const TILE = { z: 2, x: 1, y: 0 };

function echoUrl(request, response) {
  response.end(request.url);
}

async function startSource(handleRequest, template = "/{z}/{x}/{y}.png") {
  const { port } = await startLoopbackServer(createServer(handleRequest));
  return createRadarSource({ url: `http://127.0.0.1:${port}${template}` });
}

it("fills an XYZ template", async () => {
  const source = await startSource(echoUrl);

  expect(String(await source.fetchTile(TILE))).toBe("/2/1/0.png");
});

it("fills a WMS template with the bbox in EPSG:3857", async () => {
  const source = await startSource(echoUrl, "/wms?bbox={bbox}");

  const [, bbox] = String(await source.fetchTile(TILE)).split("=");

  expect(bbox.split(",").map(Math.round)).toEqual([
    -10018754, 10018754, 0, 20037508,
  ]);
});

it("identifies itself with a User-Agent", async () => {
  const source = await startSource((request, response) =>
    response.end(request.headers["user-agent"]),
  );

  expect(String(await source.fetchTile(TILE))).toBe("Nearbolt");
});

it("rejects an error status", async () => {
  const source = await startSource((request, response) =>
    response.writeHead(404).end(),
  );

  await expect(source.fetchTile(TILE)).rejects.toThrow("HTTP 404");
});

it("abandons a request when its signal aborts", async () => {
  const controller = new AbortController();
  const source = await startSource(() => controller.abort());

  await expect(
    source.fetchTile({ ...TILE, signal: controller.signal }),
  ).rejects.toThrow("aborted");
});
