import { hash, timingSafeEqual } from "node:crypto";
import HttpError from "../http/HttpError.js";

const AUTHORIZATION_PATTERN = /^Bearer (?<secret>[0-9a-f]{64})$/i;

/** Returns the SHA-256 of the request's secret. It is random, so a fast hash suffices. */
export function getSecretHash(request) {
  const match = request.get("authorization")?.match(AUTHORIZATION_PATTERN);
  if (!match) {
    throw new HttpError(
      401,
      "Authorization must be Bearer and 64 hexadecimal digits",
    );
  }
  return hash("sha256", match.groups.secret, "buffer");
}

/** Throws a 401 unless the request carries the secret of `device`. */
export function verifySecret(request, device) {
  if (!timingSafeEqual(getSecretHash(request), device.secretHash)) {
    throw new HttpError(
      401,
      "Authorization does not match the device's secret",
    );
  }
}
