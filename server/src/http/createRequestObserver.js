/**
 * Times and logs each request by its route pattern. The URL and the headers are
 * never logged: they hold coordinates, search text, device ids and secrets.
 */
export default function createRequestObserver({ metrics, logger }) {
  return function observeRequest(request, response, next) {
    const stopTimer = metrics.requestDuration.startTimer();
    response.on("finish", () => {
      const labels = {
        method: request.method,
        route: request.route?.path ?? "none",
        status: response.statusCode,
      };
      const durationS = stopTimer(labels);
      logger.debug({ ...labels, durationS }, "Request completed");
    });
    next();
  };
}
