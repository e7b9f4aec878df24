import { rateLimit } from "express-rate-limit";
import { MINUTE_MS } from "../time/durations.js";
import HttpError from "./HttpError.js";

/** Creates a limiter, by client address unless `options` has a key, whose refusal names `subject`. */
export default function createRateLimiter({ subject, ...options }) {
  const detail = `At most ${options.limit} ${subject} are allowed in ${options.windowMs / MINUTE_MS} min`;
  return rateLimit({
    ...options,
    standardHeaders: "draft-7",
    legacyHeaders: false,
    handler: (request, response, next) => next(new HttpError(429, detail)),
  });
}
