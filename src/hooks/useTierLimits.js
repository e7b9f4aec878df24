import { TIER_LIMITS } from "~/lib/entitlement/tiers";
import { useEntitlementStore } from "~/stores/entitlement";

export default function useTierLimits() {
  return useEntitlementStore((state) => TIER_LIMITS[state.tier]);
}
