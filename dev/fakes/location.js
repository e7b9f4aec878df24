import createFakePermission from "./createFakePermission";
import createFakeStore from "./createFakeStore";

export const TAMPA = { lat: 27.95, lon: -82.46 };

export const useFakeLocationStore = createFakeStore("location", {
  permission: "undetermined",
  promptAnswer: "granted",
  isPrecise: true,
  /** Null simulates a phone that gets no fix. */
  position: TAMPA,
  /** Whether a development build uses this fake in place of the real service. */
  isUsedOnPhone: false,
});

/** @type {import("~/services/contracts").LocationService} */
export default {
  ...createFakePermission(useFakeLocationStore),
  watchPosition: (handler) =>
    useFakeLocationStore.subscribe(
      (state) => state.position,
      (position) => handler(position),
      { fireImmediately: true },
    ),
};
