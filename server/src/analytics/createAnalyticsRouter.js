import { Router } from "express";

export default function createAnalyticsRouter({
  database,
  analyticsRepository,
  clock,
}) {
  return Router().post("/analytics-events", (request, response) => {
    database.runTransaction(() =>
      analyticsRepository.incrementCount(request.body.name, clock.now()),
    );
    response.status(204).end();
  });
}
