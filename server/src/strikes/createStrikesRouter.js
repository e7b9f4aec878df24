import { Router } from "express";
import { parseBbox } from "../geo/bbox.js";
import HttpError from "../http/HttpError.js";

function parseBboxParameter(text) {
  try {
    return parseBbox(text);
  } catch (error) {
    throw new HttpError(400, error.message);
  }
}

export default function createStrikesRouter({ viewportService }) {
  return Router().get("/strikes", (request, response) => {
    const { sinceMin, cursor } = request.query;
    const bbox = parseBboxParameter(request.query.bbox);
    response.json(
      viewportService.getViewportStrikes({ bbox, sinceMin, cursor }),
    );
  });
}
