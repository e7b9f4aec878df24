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
