import { create } from "zustand";
import { persist } from "zustand/middleware";

import { DEFAULT_FILTERS } from "~/lib/strikes/filters";

import persistOptions from "./persistOptions";

export const useFiltersStore = create(
  persist(() => DEFAULT_FILTERS, {
    ...persistOptions,
    name: "nearbolt.filters",
    version: 1,
  }),
);

export function updateFilters(changes) {
  useFiltersStore.setState(changes);
}
