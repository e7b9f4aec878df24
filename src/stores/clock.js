import { create } from "zustand";

/** `offsetMs` is server time minus phone time, and null until it is measured. */
export const useClockStore = create(() => ({ offsetMs: null }));

export function setClockOffset(offsetMs) {
  useClockStore.setState({ offsetMs });
}

export function getServerNowMs() {
  return Date.now() + (useClockStore.getState().offsetMs ?? 0);
}
