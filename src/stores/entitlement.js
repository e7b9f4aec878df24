import { create } from "zustand";
import { persist } from "zustand/middleware";

import getEffectiveTier from "~/lib/entitlement/getEffectiveTier";

import persistOptions from "./persistOptions";

export const useEntitlementStore = create(
  persist(
    () => ({
      /** @type {import("~/services/contracts").Entitlement | null} */
      entitlement: null,
      /** @type {"free" | "pro"} */
      tier: "free",
      hasDowngradeNotice: false,
    }),
    { ...persistOptions, name: "nearbolt.entitlement", version: 1 },
  ),
);

export function applyEntitlement(entitlement) {
  const tier = getEffectiveTier(entitlement, Date.now());
  useEntitlementStore.setState((previous) => ({
    entitlement,
    tier,
    hasDowngradeNotice:
      tier === "free" &&
      (previous.tier === "pro" || previous.hasDowngradeNotice),
  }));
}

/** Ends Pro if its cached verification has become too old. */
export function applyCachedEntitlement() {
  applyEntitlement(useEntitlementStore.getState().entitlement);
}

export function dismissDowngradeNotice() {
  useEntitlementStore.setState({ hasDowngradeNotice: false });
}
