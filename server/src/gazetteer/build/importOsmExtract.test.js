import { expect, it } from "vitest";
import {
  buildAddressTags,
  buildOsmElement,
  buildOsmStreet,
  buildOsmWay,
  createTestGazetteer,
} from "../../../test/support/gazetteerBuilders.js";

const CENTER = { lat: 28, lon: -82.4 };
const BUILDING_CORNERS = [
  { lat: 27.999, lon: -82.401 },
  { lat: 28.001, lon: -82.401 },
  { lat: 28.001, lon: -82.399 },
  { lat: 27.999, lon: -82.399 },
];
const ADDRESS_AT_CENTER = {
  kind: "address",
  lat: expect.closeTo(CENTER.lat, 6),
  lon: expect.closeTo(CENTER.lon, 6),
};

it("names a road by its number when it has no name", async () => {
  const gazetteer = await createTestGazetteer({
    elements: buildOsmStreet({ ref: "I 75;SR 93" }),
  });

  expect(gazetteer.reverse(CENTER).street).toBe("I 75");
});

it("finds a named road by its number", async () => {
  const gazetteer = await createTestGazetteer({
    elements: buildOsmStreet({ name: "Adamo Drive", ref: "SR 60" }),
  });

  expect(gazetteer.geocode({ query: "sr 60" })[0].name).toBe("Adamo Drive");
});

it("skips a road that is only proposed", async () => {
  const gazetteer = await createTestGazetteer({
    elements: [
      ...buildOsmStreet({ name: "Future Parkway", highway: "proposed" }),
      ...buildOsmStreet({ name: "Oak Street", lat: 28.005 }),
    ],
  });

  expect(gazetteer.reverse(CENTER).street).toBe("Oak Street");
});

it("draws no segment across a node that is absent from the extract", async () => {
  const elements = buildOsmWay({
    positions: [-82.46, -82.45, -82.4, -82.35, -82.34].map((lon) => ({
      lat: 28,
      lon,
    })),
    tags: { highway: "primary", name: "Ring Road" },
  });
  const gazetteer = await createTestGazetteer({
    elements: elements.toSpliced(2, 1),
  });

  expect(gazetteer.reverse(CENTER).street).toBeNull();
});

it("puts the address of a building at its center", async () => {
  const gazetteer = await createTestGazetteer({
    elements: buildOsmWay({
      positions: BUILDING_CORNERS,
      tags: buildAddressTags({}),
    }),
  });

  expect(gazetteer.geocode({ query: "12 Oak St" })).toMatchObject([
    ADDRESS_AT_CENTER,
  ]);
});

it("puts the address of a multipolygon at the center of its ways", async () => {
  const outline = buildOsmWay({ positions: BUILDING_CORNERS });
  const relation = buildOsmElement("relation", {
    wayIds: [outline.at(-1).id],
    tags: buildAddressTags({}),
  });
  const gazetteer = await createTestGazetteer({
    elements: [...outline, relation],
  });

  expect(gazetteer.geocode({ query: "12 Oak St" })).toMatchObject([
    ADDRESS_AT_CENTER,
  ]);
});

it("imports a street that is far from every locality", async () => {
  const gazetteer = await createTestGazetteer({
    elements: buildOsmStreet({ name: "Desert Road", lat: 40 }),
  });

  expect(gazetteer.geocode({ query: "desert rd" })).toMatchObject([
    { name: "Desert Road", region: null },
  ]);
});

it("credits OpenStreetMap", async () => {
  const gazetteer = await createTestGazetteer({
    elements: buildOsmStreet({ name: "Oak Street" }),
  });

  expect(gazetteer.getAttributions()).toEqual([
    "GeoNames (CC BY 4.0)",
    "© OpenStreetMap contributors (ODbL)",
  ]);
});
