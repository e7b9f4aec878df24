import { randomBytes } from "node:crypto";

import express, { Router } from "express";

import createStrike from "../src/feed/createStrike.js";
import HttpError from "../src/http/HttpError.js";
import serializeStrike from "../src/strikes/serializeStrike.js";
import { SECOND_MS } from "../src/time/durations.js";
import { SIMULATED_SOURCE } from "./simulator/constants.js";

const MAX_BODY_SIZE = "10mb";
const DEFAULT_STRIKE = {
  type: "ground",
  polarity: "neg",
  peakCurrentKA: 25,
  ageS: 0,
};

function assertRequest(condition, detail) {
  if (!condition) throw new HttpError(400, detail);
}

function parseStrike(requestedStrike, nowMs) {
  const { ageS, ...fields } = { ...DEFAULT_STRIKE, ...requestedStrike };
  assertRequest(ageS >= 0, `ageS must be 0 or more, received ${ageS}`);
  try {
    return createStrike({
      ...fields,
      id: randomBytes(8).toString("base64url"),
      timeMs: Math.round(nowMs - ageS * SECOND_MS),
      source: SIMULATED_SOURCE,
    });
  } catch (error) {
    throw new HttpError(400, error.message);
  }
}

/** The routes under /dev that the dev panel and the end-to-end tests call. */
export default function createDevRouter({
  services,
  simulator,
  feedInterrupter,
}) {
  const { clock, ingestTarget, pushSender } = services;
  const router = Router().use(express.json({ limit: MAX_BODY_SIZE }));

  router.post("/strikes", async ({ body }, response) => {
    assertRequest(Array.isArray(body?.strikes), "strikes must be an array");
    const nowMs = clock.now();
    const strikes = body.strikes.map((strike) => parseStrike(strike, nowMs));
    await ingestTarget.storeStrikes(strikes);
    response.json({ strikes: strikes.map(serializeStrike) });
  });

  router.post("/storms", async ({ body }, response) => {
    assertRequest(
      simulator,
      "Storms are not simulated with FEED_URL or DEV_FEED_FILE",
    );
    const { lat, lon } = parseStrike(body, clock.now());
    const { storedCount } = await ingestTarget.storeStrikes(
      simulator.addStorm({ lat, lon }),
    );
    response.json({ strikeCount: storedCount });
  });

  router.get("/feed", (request, response) => {
    response.json(feedInterrupter.getState());
  });

  router.put("/feed", async ({ body }, response) => {
    assertRequest(
      typeof body?.isInterrupted === "boolean",
      "isInterrupted must be a boolean",
    );
    await feedInterrupter.setInterrupted(body.isInterrupted);
    response.json(feedInterrupter.getState());
  });

  router.get("/pushes", ({ query }, response) => {
    response.json({ pushes: pushSender.getPushes(query.token) });
  });

  return router;
}
