import { fileURLToPath } from "node:url";
import { constants as zlibConstants } from "node:zlib";
import compression from "compression";
import express from "express";
import { middleware as validateOpenApi } from "express-openapi-validator";
import helmet from "helmet";
import createAnalyticsRouter from "./analytics/createAnalyticsRouter.js";
import createDevicesRouter from "./devices/createDevicesRouter.js";
import createGazetteerRouter from "./gazetteer/createGazetteerRouter.js";
import createHealthRouter from "./health/createHealthRouter.js";
import createHistoryRouter from "./history/createHistoryRouter.js";
import createErrorHandler from "./http/createErrorHandler.js";
import createRateLimiter from "./http/createRateLimiter.js";
import createRequestObserver from "./http/createRequestObserver.js";
import rejectInfiniteParameters from "./http/rejectInfiniteParameters.js";
import createInfoRouter from "./info/createInfoRouter.js";
import createProximityRouter from "./proximity/createProximityRouter.js";
import createStrikesRouter from "./strikes/createStrikesRouter.js";
import { MINUTE_MS } from "./time/durations.js";

const API_SPEC_PATH = fileURLToPath(
  new URL("../openapi.yaml", import.meta.url),
);
const MAX_BODY_SIZE = "16kb";
// Higher levels cost several times the CPU for slightly smaller responses.
const COMPRESSION_OPTIONS = {
  level: zlibConstants.Z_BEST_SPEED,
  chunkSize: 64 * 1024,
  brotli: { params: { [zlibConstants.BROTLI_PARAM_QUALITY]: 1 } },
};

// A map loads many tiles at once, which must not exhaust the budget for strikes.
function createRequestLimiter({ rateLimitPerMin }) {
  const options = { limit: rateLimitPerMin, windowMs: MINUTE_MS };
  const limitTiles = createRateLimiter({ subject: "radar tiles", ...options });
  const limitOthers = createRateLimiter({ subject: "requests", ...options });
  return function limitRequests(request, response, next) {
    const limiter = request.path.startsWith("/radar/")
      ? limitTiles
      : limitOthers;
    return limiter(request, response, next);
  };
}

// A cached response would present old data as current.
function disableCaching(request, response, next) {
  response.set("Cache-Control", "no-store");
  next();
}

export default function createApp(
  services,
  { extraMiddleware = [], validatorOptions },
) {
  const app = express();
  app.set("trust proxy", services.config.trustProxy);
  app.disable("etag");

  app.use(
    createRequestObserver(services),
    helmet({ crossOriginResourcePolicy: { policy: "cross-origin" } }),
    disableCaching,
    ...extraMiddleware,
    createRequestLimiter(services.config),
    compression(COMPRESSION_OPTIONS),
    express.json({ limit: MAX_BODY_SIZE }),
    validateOpenApi({ apiSpec: API_SPEC_PATH, ...validatorOptions }),
    rejectInfiniteParameters,
  );
  app.use(
    createStrikesRouter(services),
    createProximityRouter(services),
    createDevicesRouter(services),
    createHistoryRouter(services),
    createGazetteerRouter(services),
    services.radarProxy.router,
    createInfoRouter(services),
    createAnalyticsRouter(services),
    createHealthRouter(services),
  );
  app.use(createErrorHandler(services));
  return app;
}
