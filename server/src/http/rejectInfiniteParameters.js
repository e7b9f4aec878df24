import HttpError from "./HttpError.js";

/** Runs after the validator, which coerces "Infinity" to a number and then skips its range check. */
export default function rejectInfiniteParameters(request, response, next) {
  const parameters = { ...request.query, ...request.openapi?.pathParams };
  for (const [name, value] of Object.entries(parameters)) {
    if (value === Infinity || value === -Infinity) {
      throw new HttpError(400, `${name} must be finite, received ${value}`);
    }
  }
  next();
}
