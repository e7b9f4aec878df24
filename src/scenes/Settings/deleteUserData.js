import { eraseDevice } from "~/network/deviceSync";
import queryClient from "~/network/queryClient";
import { deleteNotificationTaps } from "~/services/notificationTaps";
import { resetStores } from "~/stores/persistedStores";
import { setPlaceDraft } from "~/stores/placeDraft";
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
    setPlaceDraft(null);
    queryClient.clear();
    await Promise.all([widgets.update(null), deleteNotificationTaps()]);
  } finally {
    // After a deletion this resumes nothing: Onboarding runs no sync.
    setRegistrationSuspended(false);
  }
}
