import { Router } from "express";
import HttpError from "../http/HttpError.js";
import validateTimeZone from "../http/validateTimeZone.js";

export default function createHistoryRouter({ historyService }) {
  const router = Router();

  router.get("/history", (request, response) => {
    validateTimeZone(request.query.timeZone);
    response.json(historyService.getHistory(request.query));
  });

  router.get("/history/strikes", (request, response) => {
    const startMs = Date.parse(request.query.start);
    const endMs = Date.parse(request.query.end);
    // The negation also refuses a leap second, which parses to NaN.
    if (!(startMs <= endMs)) {
      throw new HttpError(400, "start must be a time at or before end");
    }
    response.json(
      historyService.getHistoryStrikes({ ...request.query, startMs, endMs }),
    );
  });

  return router;
}
