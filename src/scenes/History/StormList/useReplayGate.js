import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { useCallback, useState } from "react";

import useTierLimits from "~/hooks/useTierLimits";
import getReplayAccess from "~/lib/entitlement/getReplayAccess";
import { useUsageStore } from "~/stores/usage";

/**
 * Routes a request for a replay to Replay, to Upgrade, or to a confirmation of
 * `pendingStorm` when it would use the free replay.
 */
export default function useReplayGate(place, nowMs) {
  const navigation = useNavigation();
  const { replayIntervalMs } = useTierLimits();
  const lastFreeReplayAt = useUsageStore((state) => state.lastFreeReplayAt);
  const access = getReplayAccess({ replayIntervalMs, lastFreeReplayAt }, nowMs);
  const [pendingStorm, setPendingStorm] = useState(null);

  // The confirmation is in a portal, so it would cover the next screen.
  useFocusEffect(useCallback(() => () => setPendingStorm(null), []));

  function openReplay(storm) {
    navigation.navigate("Replay", { place, storm });
  }

  function requestReplay(storm) {
    if (access.kind === "spent") {
      const { nextFreeAt } = access;
      navigation.navigate("Upgrade", { reason: "replay", nextFreeAt });
    } else if (access.kind === "available") {
      setPendingStorm(storm);
    } else {
      openReplay(storm);
    }
  }

  return {
    access,
    pendingStorm,
    requestReplay,
    confirmReplay: () => openReplay(pendingStorm),
    cancelReplay: () => setPendingStorm(null),
  };
}
