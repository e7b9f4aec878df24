import { create } from "zustand";
import { persist } from "zustand/middleware";

import persistOptions from "./persistOptions";

export const useProximityStore = create(
  persist(
    () => ({
      /** Keyed by geometry, so a moved or resized place has no old answer. */
      byCircleKey: {},
      /** @type {import("~/lib/status/getLightningStatus").DataStatus} */
      dataStatus: "loading",
    }),
    {
      ...persistOptions,
      name: "nearbolt.proximity",
      version: 1,
      partialize: ({ byCircleKey }) => ({ byCircleKey }),
    },
  ),
);

export function storeProximities(byCircleKey) {
  const isLive = Object.values(byCircleKey).every(
    ({ feed }) => feed.status === "live",
  );
  useProximityStore.setState({
    byCircleKey,
    dataStatus: isLive ? "live" : "delayed",
  });
}

export function setProximityStatus(dataStatus) {
  useProximityStore.setState({ dataStatus });
}
