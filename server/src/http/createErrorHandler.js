import { STATUS_CODES } from "node:http";

/**
 * Answers every error as RFC 9457 problem details. An error with a `status` is
 * deliberate and its message is public; any other is logged and hidden.
 */
export default function createErrorHandler({ logger }) {
  return function handleError(error, request, response, next) {
    if (response.headersSent) return next(error);

    const isExpected = Number.isInteger(error.status);
    if (!isExpected) logger.error({ err: error }, "Request failed");
    const status = isExpected ? error.status : 500;
    const detail = isExpected
      ? error.message
      : "The server could not complete the request";
    if (status === 401) response.set("WWW-Authenticate", "Bearer");
    response
      .status(status)
      .type("application/problem+json")
      .json({ title: STATUS_CODES[status], status, detail });
  };
}
