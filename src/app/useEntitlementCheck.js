import { useEffect } from "react";

import useIsForeground from "~/hooks/useIsForeground";
import { MINUTE_MS } from "~/lib/time/durations";
import { useServices } from "~/services/ServicesContext";
import {
  applyCachedEntitlement,
  applyEntitlement,
  useEntitlementStore,
} from "~/stores/entitlement";

const CHECK_INTERVAL_MS = 30 * MINUTE_MS;

async function verifyEntitlement(billing) {
  applyCachedEntitlement();
  const cached = useEntitlementStore.getState().entitlement;
  const verified = await billing.getEntitlement().catch(() => cached);

  // A purchase during a slow verification is newer than its result.
  const isSuperseded = useEntitlementStore.getState().entitlement !== cached;
  if (!isSuperseded) applyEntitlement(verified);
}

/** Verifies the entitlement at launch and in the foreground; nothing awaits it. */
export default function useEntitlementCheck() {
  const { billing } = useServices();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!isForeground) return;
    verifyEntitlement(billing);
    const timer = setInterval(
      () => verifyEntitlement(billing),
      CHECK_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [isForeground, billing]);
}
