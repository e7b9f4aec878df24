import fc from "fast-check";
import { describe, expect, it } from "vitest";
import {
  buildLocality,
  buildOsmAddress,
  buildOsmStreet,
  createTestGazetteer,
} from "../../../test/support/gazetteerBuilders.js";

const OCALA = { lat: 29.2, lon: -82.1 };

function buildCities(namePrefix) {
  return Array.from({ length: 50 }, (_, index) =>
    buildLocality({
      name: `${namePrefix}${index}`,
      lat: -30,
      population: 20_000,
    }),
  );
}

describe("addresses", () => {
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

  it("falls back to the town for an unknown street", async () => {
    const gazetteer = await createTestGazetteer();

    expect(gazetteer.geocode({ query: "12 Oak St, Tampa" })).toMatchObject([
      { kind: "locality", name: "Tampa" },
    ]);
  });
});

describe("streets", () => {
  it("lists the ways of one street once", async () => {
    const gazetteer = await createTestGazetteer({
      elements: [
        ...buildOsmStreet({ name: "Oak Street", lon: -82.41 }),
        ...buildOsmStreet({ name: "Oak Street", lon: -82.39, ref: "CR 5" }),
      ],
    });

    expect(gazetteer.geocode({ query: "oak st" })).toHaveLength(1);
  });

  it("accepts the city for a street that is nearer to a suburb", async () => {
    const gazetteer = await createTestGazetteer({
      localities: [
        buildLocality(),
        buildLocality({ name: "Mango", lat: 28.06, population: 900 }),
      ],
      elements: buildOsmStreet({ name: "Oak Street", lat: 28.05 }),
    });

    expect(gazetteer.geocode({ query: "Oak St, Tampa" })[0].kind).toBe(
      "street",
    );
  });

  it("offers no other highway for an unknown highway number", async () => {
    const gazetteer = await createTestGazetteer({
      elements: buildOsmStreet({ name: "Highway 60" }),
    });

    expect(gazetteer.geocode({ query: "Highway 41" })).toEqual([]);
  });
});

describe("ranking", () => {
  it("puts a nearby village before many larger, distant matches", async () => {
    const village = buildLocality({ name: "Sandy", population: 600, ...OCALA });
    const gazetteer = await createTestGazetteer({
      localities: [...buildCities("Salem"), village],
    });

    expect(gazetteer.geocode({ query: "sa", ...OCALA })[0].name).toBe("Sandy");
  });

  it("lists an exact name among many larger prefix matches", async () => {
    const village = buildLocality({ name: "Sale", population: 900 });
    const gazetteer = await createTestGazetteer({
      localities: [...buildCities("Salem"), village],
    });

    expect(gazetteer.geocode({ query: "sale" })[0].name).toBe("Sale");
  });

  it("returns at most 8 results", async () => {
    const gazetteer = await createTestGazetteer({
      localities: buildCities("Salem"),
    });

    expect(gazetteer.geocode({ query: "s" })).toHaveLength(8);
  });
});

it("returns a list for any text", async () => {
  const gazetteer = await createTestGazetteer({
    elements: [buildOsmAddress({})],
  });
  const fragment = fc.oneof(
    fc.string({ unit: "binary", maxLength: 3 }),
    fc.constantFrom(
      ...' ,"*-:^(){}#',
      "12",
      "33602",
      " AND ",
      " NOT ",
      "oak",
      "tampa",
    ),
  );

  fc.assert(
    fc.property(fc.string({ unit: fragment, maxLength: 30 }), (query) =>
      Array.isArray(gazetteer.geocode({ query })),
    ),
    { numRuns: 1000 },
  );
});
