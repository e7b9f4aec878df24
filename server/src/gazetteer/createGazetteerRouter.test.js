import express from "express";
import request from "supertest";
import { expect, it } from "vitest";
import {
  buildLocality,
  buildOsmStreet,
  createTestGazetteer,
} from "../../test/support/gazetteerBuilders.js";
import createGazetteerRouter from "./createGazetteerRouter.js";

function createClient(gazetteer) {
  return request(express().use(createGazetteerRouter({ gazetteer })));
}

it.each([
  ["/geocode?q=salem", 45],
  ["/geocode?q=salem&lat=28", 45],
  ["/geocode?q=salem&lat=28&lon=-82.4", 28],
])(
  "answers %s with the match at latitude %d first",
  async (url, expectedLat) => {
    const gazetteer = await createTestGazetteer({
      localities: [
        buildLocality({ name: "Salem", lat: 45, population: 170_000 }),
        buildLocality({ name: "Salem", lat: 28, population: 5000 }),
      ],
    });

    const response = await createClient(gazetteer).get(url);

    expect(response.body.results[0].lat).toBe(expectedLat);
  },
);

it.each(["building", "failed"])(
  "answers /geocode with 503 when the status is %j",
  async (status) => {
    const client = createClient({ getStatus: () => status });

    const response = await client.get("/geocode?q=tampa");

    expect(response.status).toBe(503);
  },
);

it("answers /reverse with the street and the locality", async () => {
  const gazetteer = await createTestGazetteer({
    elements: buildOsmStreet({ name: "Oak Street" }),
  });

  const response = await createClient(gazetteer).get(
    "/reverse?lat=28&lon=-82.4",
  );

  expect(response.body).toEqual({ street: "Oak Street", locality: "Tampa" });
});
