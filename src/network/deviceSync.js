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
 * True for the server's own 401, which has a problem body. A 401 from a proxy
 * must not discard the only secret that can erase the device.
 */
function isSecretRejected(error) {
  return (
    getResponseStatus(error) === 401 && error.response.data?.status === 401
  );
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
      if (getResponseStatus(error) === 404) {
        return registerDevice(credentials, registration);
      }
      if (!isSecretRejected(error)) throw error;
      return registerDevice(await createCredentials(secrets), registration);
    }
  });
}

/** Erases the device on the server, and only then its credentials. */
export function eraseDevice(secrets) {
  return enqueueWrite(async () => {
    const credentials = await readCredentials(secrets);
    if (!credentials) return;

    try {
      await deleteDevice(credentials);
    } catch (error) {
      // The first registration of an id sets its secret, so a record under
      // another secret holds none of this phone's uploads.
      if (!isSecretRejected(error)) throw error;
    }
    await deleteCredentials(secrets);
  });
}
