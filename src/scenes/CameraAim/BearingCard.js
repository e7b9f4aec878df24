import Figure from "~/components/Figure";
import Text from "~/components/Text";
import { t } from "~/i18n";
import { formatBearing, formatDirection } from "~/i18n/formatNumbers";

import MeasurementCard from "./MeasurementCard";

/** The bearing without a compass. `bearingDeg` is null for a target overhead. */
export default function BearingCard({ bearingDeg }) {
  const label = t("cameraAim.bearing.label");

  if (bearingDeg === null) {
    return (
      <MeasurementCard label={label} note={t("cameraAim.bearing.overheadNote")}>
        <Text variant="headlineMedium">{t("cameraAim.bearing.overhead")}</Text>
      </MeasurementCard>
    );
  }
  return (
    <MeasurementCard label={label} note={t("cameraAim.bearing.fromTrueNorth")}>
      <Figure
        value={formatBearing(bearingDeg)}
        suffix={formatDirection(bearingDeg)}
      />
    </MeasurementCard>
  );
}
