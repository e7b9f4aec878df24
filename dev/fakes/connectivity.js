import createFakeStore from "./createFakeStore";

export const useFakeConnectivityStore = createFakeStore("connectivity", {
  isOnline: true,
});

/** @type {import("~/services/contracts").Connectivity} */
export default {
  onChange: (handler) =>
    useFakeConnectivityStore.subscribe((state) => state.isOnline, handler, {
      fireImmediately: true,
    }),
};
