import { create } from "zustand";
import { persist } from "zustand/middleware";

import persistOptions from "./persistOptions";

export const useMapStore = create(
  persist(
    () => ({
      lastRegion: null,
      isRadarOn: false,
      /** Not persisted: each launch measures from My Location again. */
      referencePlaceId: null,
    }),
    {
      ...persistOptions,
      name: "nearbolt.map",
      version: 1,
      partialize: ({ lastRegion, isRadarOn }) => ({ lastRegion, isRadarOn }),
    },
  ),
);

export function setLastRegion(lastRegion) {
  useMapStore.setState({ lastRegion });
}

export function setRadarOn(isRadarOn) {
  useMapStore.setState({ isRadarOn });
}

export function setReferencePlace(referencePlaceId) {
  useMapStore.setState({ referencePlaceId });
}
