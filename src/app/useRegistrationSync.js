import { useCallback } from "react";
import { shallow } from "zustand/shallow";

import usePolling from "~/hooks/usePolling";
import { useExpectedRegistration } from "~/hooks/useRegistration";
import getRegionalSettings from "~/i18n/getRegionalSettings";
import { MINUTE_MS } from "~/lib/time/durations";
import { syncDevice } from "~/network/deviceSync";
import { useServices } from "~/services/ServicesContext";
import { usePhoneStore } from "~/stores/phone";
import {
  recordRegistration,
  recordRegistrationFailure,
  recordRegistrationStart,
  useRegistrationStore,
} from "~/stores/registration";

// Registering again restores a device that the server lost, and reveals a push
// token that the gateway has rejected since.
const RENEWAL_INTERVAL_MS = 5 * MINUTE_MS;

function haveOnlyPlacesChanged({ device, places }) {
  const { accepted } = useRegistrationStore.getState();
  return shallow(accepted?.device, device) && !shallow(accepted.places, places);
}

async function uploadRegistration({ push, secrets }, expected, signal) {
  const registration = {
    ...expected.device,
    ...getRegionalSettings(),
    platform: push.platform,
    places: expected.places,
  };
  const isPlacesOnly = haveOnlyPlacesChanged(expected);
  recordRegistrationStart(expected);

  try {
    const status = await syncDevice({
      secrets,
      registration,
      isPlacesOnly,
      signal,
    });
    // After an abort, a newer upload can be about to replace this one.
    if (!signal.aborted) recordRegistration(expected, status);
    return true;
  } catch {
    recordRegistrationFailure();
    return false;
  }
}

/** Mirrors the device and its places to the server, retrying with backoff. */
export default function useRegistrationSync() {
  const services = useServices();
  const expected = useExpectedRegistration();
  const isPermissionKnown = usePhoneStore(
    (state) => state.notificationPermission !== null,
  );
  const isSuspended = useRegistrationStore((state) => state.isSuspended);

  const upload = useCallback(
    ({ signal }) => uploadRegistration(services, expected, signal),
    [services, expected],
  );
  const isEnabled = isPermissionKnown && !isSuspended;
  usePolling("registration", isEnabled ? upload : null, RENEWAL_INTERVAL_MS);
}
