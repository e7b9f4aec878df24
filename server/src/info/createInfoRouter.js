import { Router } from "express";
import formatTimestamp from "../time/formatTimestamp.js";

export default function createInfoRouter({
  config,
  radarProxy,
  gazetteer,
  clock,
}) {
  const router = Router();

  router.get("/time", (request, response) => {
    response.json({ time: formatTimestamp(clock.now()) });
  });

  router.get("/data-sources", (request, response) => {
    const { feed, radar } = config;
    response.json({
      feed: { attribution: feed.attribution, coverageBbox: feed.coverageBbox },
      radar: {
        isAvailable: radarProxy.isAvailable,
        attribution: radar.attribution,
      },
      gazetteer: { attributions: gazetteer.getAttributions() },
    });
  });

  return router;
}
