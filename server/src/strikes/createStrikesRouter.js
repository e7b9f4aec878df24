import { Router } from "express";
import { parseBbox } from "../geo/bbox.js";
import HttpError from "../http/HttpError.js";
import createViewportFormatter from "./createViewportFormatter.js";

function parseBboxParameter(text) {
  try {
    return parseBbox(text);
  } catch (error) {
    throw new HttpError(400, error.message);
  }
}

export default function createStrikesRouter({ viewportService }) {
  const formatViewport = createViewportFormatter();

  return Router().get("/strikes", (request, response) => {
    const { sinceMin, cursor } = request.query;
    const bbox = parseBboxParameter(request.query.bbox);
    const viewport = viewportService.getViewportStrikes({
      bbox,
      sinceMin,
      cursor,
    });
    response.type("json").send(formatViewport(viewport));
  });
}
