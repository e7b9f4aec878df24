import { useEffect, useState } from "react";

import useAnnouncement from "~/components/useAnnouncement";
import { t } from "~/i18n";
import getGuidance from "~/lib/aim/getGuidance";
import { useServices } from "~/services/ServicesContext";

/**
 * Returns the guidance from `pose` to `target`, or null without a pose. Reaching
 * the target plays one haptic and one announcement.
 */
export default function useGuidance(target, pose) {
  const { system } = useServices();
  const [wasOnTarget, setWasOnTarget] = useState(false);
  const guidance = pose && getGuidance(target, pose, { wasOnTarget });
  const isOnTarget = Boolean(guidance?.isOnTarget);
  if (isOnTarget !== wasOnTarget) setWasOnTarget(isOnTarget);

  useAnnouncement(isOnTarget ? t("cameraAim.turn.onTarget") : null);
  useEffect(() => {
    if (isOnTarget) system.playHaptic();
  }, [isOnTarget, system]);

  return guidance;
}
