import { create } from "zustand";
import { persist } from "zustand/middleware";

import mergeStrikes from "~/lib/strikes/mergeStrikes";
import { MINUTE_MS } from "~/lib/time/durations";

import { getServerNowMs } from "./clock";
import persistOptions from "./persistOptions";

// About 200 kB. Android cannot read back an AsyncStorage entry above 2 MB.
const MAX_CACHED_STRIKES = 1000;

export const useStrikesStore = create(
  persist(
    () => ({
      /** @type {import("~/network/strikes").Strike[]} Oldest first. */
      strikes: [],
      /** The `bbox` and `sinceMin` that `strikes` and `cursor` belong to. */
      query: null,
      cursor: null,
      totalCount: 0,
      isSampled: false,
      coveredUntil: null,
      /** Phone time of the last response, which can precede the clock offset. */
      receivedAtMs: null,
      /** @type {import("~/lib/status/getLightningStatus").DataStatus | "paused"} */
      dataStatus: "loading",
    }),
    {
      ...persistOptions,
      name: "nearbolt.strikes",
      version: 1,
      partialize: ({ strikes, coveredUntil, receivedAtMs }) => ({
        strikes: strikes.slice(-MAX_CACHED_STRIKES),
        coveredUntil,
        receivedAtMs,
      }),
    },
  ),
);

export function storeStrikes(query, response) {
  const sinceMs = getServerNowMs() - query.sinceMin * MINUTE_MS;
  useStrikesStore.setState(({ strikes }) => ({
    strikes: mergeStrikes(
      response.isIncremental ? strikes : [],
      response.strikes,
      sinceMs,
    ),
    query,
    cursor: response.cursor,
    totalCount: response.totalCount,
    isSampled: response.isSampled,
    coveredUntil: response.feed.coveredUntil,
    receivedAtMs: Date.now(),
    dataStatus: response.feed.status,
  }));
}

export function setStrikesStatus(dataStatus) {
  useStrikesStore.setState({ dataStatus });
}
