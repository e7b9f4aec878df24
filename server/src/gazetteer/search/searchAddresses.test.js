import { expect, it } from "vitest";
import {
  buildLocality,
  buildOsmAddress,
  buildOsmStreet,
  createTestGazetteer,
} from "../../../test/support/gazetteerBuilders.js";

const OCALA = { lat: 29.2, lon: -82.1 };

it.each([
  "12 North Oak Street",
  "North Oak Street 12",
  "12 N. Oak St., Tampa",
  "n oak st 12 tampa",
  "12 oak st",
  "12 N Oak Stre",
  "12 N Oak St Apt 4B, Tampa, FL 33602, USA",
  "12 N Oak St #4",
  "City Library, 12 N Oak St, Tampa",
])("finds %j", async (query) => {
  const position = { lat: 28.002, lon: -82.403 };
  const gazetteer = await createTestGazetteer({
    elements: [buildOsmAddress({ street: "North Oak Street", ...position })],
  });

  expect(gazetteer.geocode({ query })[0]).toEqual({
    kind: "address",
    name: "12 North Oak Street",
    region: "Tampa, Florida, United States",
    ...position,
  });
});

it.each([
  ["Oak Street 13", "13 Oak Street"],
  ["Oak Street 13a", "13 A Oak Street"],
  ["13 A Oak Street", "13 A Oak Street"],
  ["17 Oak Street", "15-19 Oak Street"],
])("resolves %j to %j", async (query, expectedName) => {
  const gazetteer = await createTestGazetteer({
    elements: ["13 A", "13", "15-19"].map((houseNumber) =>
      buildOsmAddress({ houseNumber }),
    ),
  });

  expect(gazetteer.geocode({ query })[0].name).toBe(expectedName);
});

it("tells the house number from a number in the street name", async () => {
  const gazetteer = await createTestGazetteer({
    elements: [buildOsmAddress({ street: "Highway 60" })],
  });

  expect(gazetteer.geocode({ query: "12 hwy 60" })[0].name).toBe(
    "12 Highway 60",
  );
});

it("tells a five-digit house number from the ZIP code", async () => {
  const gazetteer = await createTestGazetteer({
    elements: [buildOsmAddress({ houseNumber: "17360" })],
  });

  const results = gazetteer.geocode({
    query: "City Library, 17360 Oak St, Tampa, FL 33602",
  });

  expect(results[0].name).toBe("17360 Oak Street");
});

it("returns only the address in the named town", async () => {
  const gazetteer = await createTestGazetteer({
    localities: [buildLocality(), buildLocality({ name: "Ocala", ...OCALA })],
    elements: [buildOsmAddress({}), buildOsmAddress(OCALA)],
  });

  expect(gazetteer.geocode({ query: "12 Oak St, Ocala" })).toMatchObject([
    OCALA,
  ]);
});

it("accepts the town of the address tag", async () => {
  const gazetteer = await createTestGazetteer({
    elements: [buildOsmAddress({ city: "Ybor City" })],
  });

  expect(gazetteer.geocode({ query: "12 Oak St, Ybor City" })[0].kind).toBe(
    "address",
  );
});

it("falls back to the street for an unknown house number", async () => {
  const gazetteer = await createTestGazetteer({
    elements: buildOsmStreet({ name: "Oak Street" }),
  });

  expect(gazetteer.geocode({ query: "99 Oak St" })).toMatchObject([
    { kind: "street", name: "Oak Street" },
  ]);
});

it("prefers the street with the typed direction to the one without", async () => {
  const gazetteer = await createTestGazetteer({
    elements: ["Oak Street", "North Oak Street"].flatMap((name) =>
      buildOsmStreet({ name }),
    ),
  });

  expect(gazetteer.geocode({ query: "99 N Oak St" })).toMatchObject([
    { name: "North Oak Street" },
    { name: "Oak Street" },
  ]);
});

it("falls back to the town for an unknown street", async () => {
  const gazetteer = await createTestGazetteer();

  expect(gazetteer.geocode({ query: "12 Oak St, Tampa" })).toMatchObject([
    { kind: "locality", name: "Tampa" },
  ]);
});
