import { getResponseStatus } from "~/network/client";
import { readCredentials } from "~/network/credentials";
import { useServices } from "~/services/ServicesContext";
import { restartPoller } from "~/stores/polling";

const UNREGISTERED_STATUSES = [401, 404];

/**
 * Returns a function that calls `request` with the device's credentials. When
 * the server does not know them, it rejects and the app registers again.
 */
export default function useDeviceRequest(request) {
  const { secrets } = useServices();

  return async function sendRequest() {
    const credentials = await readCredentials(secrets);
    if (!credentials) throw new Error("Device credentials do not exist yet");

    try {
      return await request(credentials);
    } catch (error) {
      if (UNREGISTERED_STATUSES.includes(getResponseStatus(error))) {
        restartPoller("registration");
      }
      throw error;
    }
  };
}
