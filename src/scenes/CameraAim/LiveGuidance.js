import Banner from "~/components/Banner";
import { t } from "~/i18n";

import BearingCard from "./BearingCard";
import Compass from "./Compass";
import CompassBanners from "./CompassBanners";
import TiltCard from "./TiltCard";
import TurnGuidance from "./TurnGuidance";
import useGuidance from "./useGuidance";
import usePose from "./usePose";

/** Everything that follows the sensors. A sample re-renders nothing above it. */
export default function LiveGuidance({ target }) {
  const { pose, hasSensor } = usePose();
  const guidance = useGuidance(target, pose);
  const hasCompass = hasSensor && target.bearingDeg !== null;

  return (
    <>
      {!hasSensor && (
        <Banner
          icon="compass-off-outline"
          message={t("cameraAim.compass.noSensor")}
        />
      )}
      {hasCompass ? (
        <>
          <Compass
            bearingDeg={target.bearingDeg}
            pose={pose}
            isOnTarget={guidance?.isOnTarget}
          />
          <TurnGuidance pose={pose} guidance={guidance} />
          <CompassBanners pose={pose} />
        </>
      ) : (
        <BearingCard bearingDeg={target.bearingDeg} />
      )}
      <TiltCard target={target} pose={pose} guidance={guidance} />
    </>
  );
}
