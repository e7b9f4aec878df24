import { Router } from "express";
import HttpError from "../http/HttpError.js";

function getPosition(request) {
  return { lat: Number(request.query.lat), lon: Number(request.query.lon) };
}

export default function createGazetteerRouter({ gazetteer }) {
  const router = Router();

  router.get("/geocode", (request, response) => {
    const status = gazetteer.getStatus();
    if (status !== "ready") {
      throw new HttpError(
        503,
        `Search is unavailable: the gazetteer status is "${status}"`,
      );
    }
    const query = request.query.q;
    response.json({
      results: gazetteer.geocode({ query, ...getPosition(request) }),
    });
  });

  router.get("/reverse", (request, response) => {
    response.json(gazetteer.reverse(getPosition(request)));
  });

  return router;
}
