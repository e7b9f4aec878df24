import { create } from "zustand";
import { shallow } from "zustand/shallow";

export const useRegistrationStore = create(() => ({
  /** The `device` and `places` that the server last accepted. */
  accepted: null,
  /** @type {import("~/network/schema").components["schemas"]["DeviceStatus"] | null} */
  deviceStatus: null,
  hasFailed: false,
  /** True while Delete my data runs. */
  isSuspended: false,
}));

/** An upload that changes the device's settings voids the accepted ones. */
export function recordRegistrationStart({ device }) {
  const { accepted } = useRegistrationStore.getState();
  if (accepted && !shallow(accepted.device, device)) {
    useRegistrationStore.setState({ accepted: null });
  }
}

export function recordRegistration(accepted, deviceStatus) {
  useRegistrationStore.setState({ accepted, deviceStatus, hasFailed: false });
}

/** A failed upload may still have been applied, so the server's copy is unknown. */
export function recordRegistrationFailure() {
  useRegistrationStore.setState({ accepted: null, hasFailed: true });
}

export function clearRegistration() {
  useRegistrationStore.setState({
    accepted: null,
    deviceStatus: null,
    hasFailed: false,
  });
}

export function setRegistrationSuspended(isSuspended) {
  useRegistrationStore.setState({ isSuspended });
}
