import { getLocales } from "expo-localization";
import { create } from "zustand";
import { persist } from "zustand/middleware";

import { getRegionUnit } from "~/lib/units/distance";

import persistOptions from "./persistOptions";

export const useSettingsStore = create(
  persist(
    () => ({
      onboarded: false,
      unit: getRegionUnit(getLocales()[0].regionCode),
      /** @type {"system" | "light" | "dark"} */
      theme: "system",
      alertsOn: true,
      allClearOn: true,
      adsConsent: false,
      analyticsOn: true,
      /** Null selects the first place that has coordinates. */
      widgetPlaceId: null,
      isNightModeOn: false,
    }),
    { ...persistOptions, name: "nearbolt.settings", version: 1 },
  ),
);

export function updateSettings(changes) {
  useSettingsStore.setState(changes);
}
