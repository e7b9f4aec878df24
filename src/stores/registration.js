import { create } from "zustand";

export const useRegistrationStore = create(() => ({
  /** The `device` and `places` that the server last accepted. */
  accepted: null,
  /** @type {import("~/network/schema").components["schemas"]["DeviceStatus"] | null} */
  deviceStatus: null,
  hasFailed: false,
  /** True while Delete my data runs. */
  isSuspended: false,
}));

export function recordRegistration(accepted, deviceStatus) {
  useRegistrationStore.setState({ accepted, deviceStatus, hasFailed: false });
}

export function recordRegistrationFailure() {
  useRegistrationStore.setState({ hasFailed: true });
}

export function clearRegistration() {
  useRegistrationStore.setState({ accepted: null, deviceStatus: null });
}

export function setRegistrationSuspended(isSuspended) {
  useRegistrationStore.setState({ isSuspended });
}
