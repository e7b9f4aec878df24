import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import pino from "pino";
import { afterAll, beforeAll, describe, expect, it, vi } from "vitest";
import openDevGazetteer from "../dev/openDevGazetteer.js";

// This file holds every test that needs the real data packages, so a test run builds them once.

const BUILD_TIMEOUT_MS = 300_000;
const TAMPA = { lat: 27.95, lon: -82.46 };

let directory;
let gazetteer;

beforeAll(async () => {
  directory = mkdtempSync(join(tmpdir(), "nearbolt-"));
  vi.stubEnv("GAZETTEER_PATH", join(directory, "gazetteer.sqlite"));
  gazetteer = await openDevGazetteer({ logger: pino({ level: "error" }) });
  await vi.waitUntil(
    () => gazetteer.getStatus() !== "building",
    BUILD_TIMEOUT_MS,
  );
}, BUILD_TIMEOUT_MS);

afterAll(() => {
  gazetteer.close();
  vi.unstubAllEnvs();
  rmSync(directory, { recursive: true });
});

function getFirstLabel(query, position) {
  const [{ name, region }] = gazetteer.geocode({ query, ...position });
  return `${name}, ${region}`;
}

describe("localities", () => {
  it.each([
    ["tampa", "Tampa, Florida, United States"],
    ["Tampa, FL", "Tampa, Florida, United States"],
    ["tampa florida usa", "Tampa, Florida, United States"],
    ["st petersburg fl", "St. Petersburg, Florida, United States"],
    ["saint pete fl", "St. Petersburg, Florida, United States"],
    ["ft myers", "Fort Myers, Florida, United States"],
    ["sao paulo", "São Paulo, São Paulo, Brazil"],
    ["München", "Munich, Bavaria, Germany"],
    ["munich", "Munich, Bavaria, Germany"],
    ["münchen deutschland", "Munich, Bavaria, Germany"],
    ["tromso", "Tromsø, Troms, Norway"],
    ["NEW YORK", "New York City, New York, United States"],
    ["nyc", "New York City, New York, United States"],
    ["paris", "Paris, Île-de-France, France"],
    ["paris tx", "Paris, Texas, United States"],
    ["london on", "London, Ontario, Canada"],
    ["london uk", "London, England, United Kingdom"],
    ["Washington, D.C.", "Washington, District of Columbia, United States"],
    ["vegas", "Las Vegas, Nevada, United States"],
    ["東京", "Tokyo, Tokyo, Japan"],
  ])("resolves %j to %j", (query, expectedLabel) => {
    expect(getFirstLabel(query)).toBe(expectedLabel);
  });

  it.each([
    ["clearw", "Clearwater"],
    ["san fran", "San Francisco"],
    ["mountain v", "Mountain View"],
    ["münch", "Munich"],
  ])("completes %j to %j", (query, expectedName) => {
    expect(gazetteer.geocode({ query })[0].name).toBe(expectedName);
  });

  it.each([
    ["t", "Tampa, Florida, United States"],
    ["sain", "St. Petersburg, Florida, United States"],
    ["st petersburg", "St. Petersburg, Florida, United States"],
    ["paris", "Paris, Île-de-France, France"],
  ])("resolves %j to %j for a user in Tampa", (query, expectedLabel) => {
    expect(getFirstLabel(query, TAMPA)).toBe(expectedLabel);
  });

  it.each([
    ['"tampa', "Tampa"],
    ["*tampa*", "Tampa"],
    ["portland OR", "Portland"],
    ["town AND country mo", "Town and Country"],
  ])("reads %j as text", (query, expectedName) => {
    expect(gazetteer.geocode({ query })[0].name).toBe(expectedName);
  });
});

describe("ZIP codes and coordinates", () => {
  it.each([
    "33602",
    "33602-1234",
    "Tampa FL 33602",
    "33602 tampa",
    "5 Oak St 33602",
  ])("finds the ZIP code in %j", (query) => {
    expect(getFirstLabel(query)).toBe("33602, Tampa, Florida, United States");
  });

  it("returns typed coordinates unchanged", () => {
    expect(gazetteer.geocode({ query: "27.95, -82.46" })).toEqual([
      {
        kind: "coordinates",
        name: "27.95, -82.46",
        region: "Tampa, Florida, United States",
        ...TAMPA,
      },
    ]);
  });
});

describe("unknown streets and venues", () => {
  it.each([
    ["123 Main St, Brandon, FL", "Brandon"],
    ["100 park ave new york ny", "New York City"],
    ["Hauptstraße 5, 89073 Ulm", "Ulm"],
    ["Berlin 10115", "Berlin"],
    ["75001 Paris", "Paris"],
    ["tampa airport", "Tampa"],
    ["raymond james stadium tampa", "Tampa"],
  ])("offers the town of %j", (query, expectedName) => {
    expect(gazetteer.geocode({ query })[0]).toMatchObject({
      kind: "locality",
      name: expectedName,
    });
  });

  it.each([
    "*",
    "123 main st",
    "Paris Avenue",
    "Galway Street 38541",
    "Lake Xyzzy, Florida",
    "5 Oak St, Xyzzy, New York, USA",
  ])("offers no unrelated place for %j", (query) => {
    expect(gazetteer.geocode({ query })).toEqual([]);
  });
});

describe("development roads", () => {
  it("give street context", () => {
    expect(gazetteer.reverse({ lat: 28.012, lon: -82.372 }).street).toBe(
      "Harney Road",
    );
  });

  it("are credited as approximate", () => {
    expect(gazetteer.getAttributions()).toContainEqual(
      expect.stringContaining("Approximate"),
    );
  });
});
