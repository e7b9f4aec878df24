import { getResponseStatus } from "./client";
import {
  createCredentials,
  deleteCredentials,
  readCredentials,
} from "./credentials";
import { deleteDevice, registerDevice, uploadPlaces } from "./devices";

let queueTail = Promise.resolve();

/** Runs device writes one at a time, so the server applies them in order. */
function enqueueWrite(write) {
  const result = queueTail.then(write);
  queueTail = result.catch(() => {});
  return result;
}

/**
 * Uploads `registration`, or only its places when `isPlacesOnly`, and returns
 * the server's DeviceStatus. Returns null if `signal` aborts while it is queued.
 */
export function syncDevice({ secrets, registration, isPlacesOnly, signal }) {
  return enqueueWrite(async () => {
    if (signal.aborted) return null;
    const credentials =
      (await readCredentials(secrets)) ?? (await createCredentials(secrets));

    try {
      return isPlacesOnly
        ? await uploadPlaces(credentials, registration.places)
        : await registerDevice(credentials, registration);
    } catch (error) {
      const status = getResponseStatus(error);
      if (status === 404) return registerDevice(credentials, registration);
      if (status !== 401) throw error;
      return registerDevice(await createCredentials(secrets), registration);
    }
  });
}

/** Erases the device on the server, and only then its credentials. */
export function eraseDevice(secrets) {
  return enqueueWrite(async () => {
    const credentials = await readCredentials(secrets);
    if (!credentials) return;
    await deleteDevice(credentials);
    await deleteCredentials(secrets);
  });
}
