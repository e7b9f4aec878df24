import { create } from "zustand";
import { persist } from "zustand/middleware";

import { REFRESHES_PER_GRANT } from "~/lib/entitlement/tiers";

import persistOptions from "./persistOptions";

export const useUsageStore = create(
  persist(
    () => ({
      sessionRefreshesLeft: REFRESHES_PER_GRANT,
      lastFreeReplayAt: null,
    }),
    {
      ...persistOptions,
      name: "nearbolt.usage",
      version: 1,
      partialize: ({ lastFreeReplayAt }) => ({ lastFreeReplayAt }),
    },
  ),
);

export function spendRefresh() {
  useUsageStore.setState(({ sessionRefreshesLeft }) => ({
    sessionRefreshesLeft: Math.max(sessionRefreshesLeft - 1, 0),
  }));
}

export function grantRefreshes() {
  useUsageStore.setState({ sessionRefreshesLeft: REFRESHES_PER_GRANT });
}

export function spendFreeReplay(timeMs) {
  useUsageStore.setState({ lastFreeReplayAt: new Date(timeMs).toISOString() });
}
