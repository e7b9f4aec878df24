import { create } from "zustand";
import { persist } from "zustand/middleware";

import persistOptions from "./persistOptions";

/** The last `/data-sources` response; each field is null before the first. */
export const useDataSourcesStore = create(
  persist(() => ({ feed: null, radar: null, gazetteer: null }), {
    ...persistOptions,
    name: "nearbolt.dataSources",
    version: 1,
  }),
);

export function storeDataSources({ feed, radar, gazetteer }) {
  useDataSourcesStore.setState({ feed, radar, gazetteer });
}
