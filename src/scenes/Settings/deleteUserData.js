import { eraseDevice } from "~/network/deviceSync";
import queryClient from "~/network/queryClient";
import { resetStores } from "~/stores/persistedStores";
import {
  clearRegistration,
  setRegistrationSuspended,
} from "~/stores/registration";

/**
 * Erases the device on the server and then everything on the phone, which
 * returns the app to Onboarding. If the server fails, it rejects and deletes
 * nothing.
 *
 * @param {import("~/services/contracts").Services} services
 */
export default async function deleteUserData({ secrets, widgets }) {
  setRegistrationSuspended(true);
  try {
    await eraseDevice(secrets);

    // These run in one tick, so no poll can store data between them.
    resetStores();
    clearRegistration();
    queryClient.clear();
    await widgets.update(null);
  } finally {
    // After a deletion this resumes nothing: Onboarding runs no sync.
    setRegistrationSuspended(false);
  }
}
