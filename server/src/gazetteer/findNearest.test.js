import { describe, expect, it } from "vitest";
import {
  buildLocality,
  buildOsmStreet,
  buildOsmWay,
  createTestGazetteer,
} from "../../test/support/gazetteerBuilders.js";
import getDestination from "../geo/getDestination.js";

const CENTER = { lat: 28, lon: -82.4 };

describe("street", () => {
  it("is measured to the segment, not to the nearest vertex", async () => {
    const gazetteer = await createTestGazetteer({
      elements: [
        ...buildOsmStreet({ name: "Oak Street", lat: 28.0001, lon: -82.41 }),
        ...buildOsmStreet({ name: "Elm Street", lat: 28.0005, lon: -82.4 }),
      ],
    });

    expect(gazetteer.reverse(CENTER).street).toBe("Oak Street");
  });

  it.each([
    [0.99, "Oak Street"],
    [1.01, null],
  ])("at %d km is %j", async (distanceKm, expectedStreet) => {
    const gazetteer = await createTestGazetteer({
      elements: buildOsmStreet({ name: "Oak Street" }),
    });

    const { street } = gazetteer.reverse(getDestination(CENTER, distanceKm, 0));

    expect(street).toBe(expectedStreet);
  });

  it("is found along every segment of a long way", async () => {
    const positions = Array.from({ length: 40 }, (_, index) => ({
      lat: 28,
      lon: -82 + index / 10,
    }));
    const gazetteer = await createTestGazetteer({
      elements: buildOsmWay({
        positions,
        tags: { highway: "primary", name: "Long Road" },
      }),
    });

    const streets = positions
      .slice(1)
      .map(
        ({ lat, lon }) => gazetteer.reverse({ lat, lon: lon - 0.05 }).street,
      );

    expect(new Set(streets)).toEqual(new Set(["Long Road"]));
  });
});

describe("locality", () => {
  it("is the nearest, not the most populous", async () => {
    const gazetteer = await createTestGazetteer({
      localities: [
        buildLocality({ name: "Tampa", lat: 28.02 }),
        buildLocality({ name: "Mango", lat: 28.01, population: 900 }),
      ],
    });

    expect(gazetteer.reverse(CENTER).locality).toBe("Mango");
  });

  it.each([
    [29.9, "Tampa"],
    [30.1, null],
  ])("at %d km is %j", async (distanceKm, expectedLocality) => {
    const gazetteer = await createTestGazetteer();

    const { locality } = gazetteer.reverse(
      getDestination(CENTER, distanceKm, 45),
    );

    expect(locality).toBe(expectedLocality);
  });

  it("is found across the antimeridian", async () => {
    const gazetteer = await createTestGazetteer({
      localities: [
        buildLocality({ name: "Waiyevo", lat: -16.79, lon: -179.98 }),
      ],
    });

    expect(gazetteer.reverse({ lat: -16.79, lon: 179.95 }).locality).toBe(
      "Waiyevo",
    );
  });
});
