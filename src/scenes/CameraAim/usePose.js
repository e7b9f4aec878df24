import { useEffect, useState } from "react";
import { shallow } from "zustand/shallow";

import useIsForeground from "~/hooks/useIsForeground";
import getPose from "~/lib/aim/getPose";
import smoothPose, { SAMPLE_INTERVAL_MS } from "~/lib/aim/smoothPose";
import { useServices } from "~/services/ServicesContext";

/**
 * Returns the phone's smoothed `pose`, which is null until it is measured. The
 * sensors run only while the caller is mounted and the app is in the foreground.
 */
export default function usePose() {
  const { orientation } = useServices();
  const isForeground = useIsForeground();
  const [pose, setPose] = useState(null);
  const [hasSensor, setHasSensor] = useState(true);

  useEffect(() => {
    if (!isForeground) return;
    let latestReadings = {};
    let previousPose = null;

    function handleReadings(readings) {
      latestReadings = readings ?? {};
      setHasSensor(readings !== null);
    }

    function samplePose() {
      const nextPose = smoothPose(
        previousPose,
        getPose(latestReadings, { wasRaised: previousPose?.isRaised }),
      );
      if (!shallow(nextPose, previousPose)) setPose(nextPose);
      previousPose = nextPose;
    }

    const stopWatch = orientation.watchReadings(handleReadings);
    // Sensor rates differ between phones; a fixed rate smooths them all alike.
    const timer = setInterval(samplePose, SAMPLE_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      stopWatch();
      setPose(null);
    };
  }, [isForeground, orientation]);

  return { pose, hasSensor };
}
