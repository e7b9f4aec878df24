import { useEffect } from "react";

import Caption from "~/components/Caption";
import { t } from "~/i18n";
import { formatCurrent, formatDistance } from "~/i18n/formatNumbers";
import getAimTarget from "~/lib/aim/getAimTarget";
import { SPRITE_ALTITUDE_KM } from "~/lib/sprites/constants";
import { useServices } from "~/services/ServicesContext";

import { formatRoundedDistance, formatSpriteRange } from "./formatMeasurements";
import LiveGuidance from "./LiveGuidance";
import OutdatedLocationBanner from "./OutdatedLocationBanner";

export default function AimContent({ myLocation, strike }) {
  const { system } = useServices();
  const { unit } = myLocation;
  const target = getAimTarget(myLocation, strike);
  useEffect(() => system.keepScreenAwake(), [system]);

  return (
    <>
      <Caption isCentered>
        {t("cameraAim.summary", {
          name: t(`common.strikeName.${strike.type}.${strike.polarity}`),
          current: formatCurrent(strike.peakCurrentKA),
          distance: formatDistance(target.distanceKm, unit),
        })}
      </Caption>
      <OutdatedLocationBanner />
      <LiveGuidance target={target} />
      <Caption isCentered>
        {t("cameraAim.note", {
          altitude: formatRoundedDistance(SPRITE_ALTITUDE_KM, unit),
          range: formatSpriteRange(unit),
        })}
      </Caption>
    </>
  );
}
