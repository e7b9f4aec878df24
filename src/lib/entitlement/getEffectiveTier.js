import { HOUR_MS } from "~/lib/time/durations";

const PRO_GRACE_PERIOD_MS = 72 * HOUR_MS;

/**
 * Returns the tier of the last verified entitlement, or "free" once that
 * verification is 72 hours old. `expiresAt` is not checked: a subscription
 * renews at that time, and only Billing knows whether it did.
 */
export default function getEffectiveTier(entitlement, nowMs) {
  if (!entitlement) return "free";
  const ageMs = nowMs - Date.parse(entitlement.lastVerifiedAt);
  return ageMs < PRO_GRACE_PERIOD_MS ? entitlement.tier : "free";
}
