import { useEffect } from "react";

import Caption from "~/components/Caption";
import OutdatedLocationBanner from "~/containers/OutdatedLocationBanner";
import { t } from "~/i18n";
import {
  formatRoundedDistance,
  formatSpriteRange,
} from "~/i18n/formatMeasurements";
import { formatCurrent, formatDistance } from "~/i18n/formatNumbers";
import getAimTarget from "~/lib/aim/getAimTarget";
import { SPRITE_ALTITUDE_KM } from "~/lib/sprites/constants";
import { useServices } from "~/services/ServicesContext";

import LiveGuidance from "./LiveGuidance";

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
