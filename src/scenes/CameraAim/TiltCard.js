import Figure from "~/components/Figure";
import Text from "~/components/Text";
import { t } from "~/i18n";
import { formatAngle } from "~/i18n/formatMeasurements";

import MeasurementCard from "./MeasurementCard";
import TiltDiagram from "./TiltDiagram";

function describeTilt(pose, guidance) {
  if (!pose) return t("cameraAim.tilt.unmeasured");
  return t(`cameraAim.tilt.${guidance.tilt}`, {
    elevation: formatAngle(pose.elevationDeg),
  });
}

export default function TiltCard({ target, pose, guidance }) {
  if (target.isBelowHorizon) {
    return (
      <MeasurementCard
        label={t("cameraAim.tilt.shortLabel")}
        note={t("cameraAim.tilt.belowHorizonNote")}
      >
        <Text variant="headlineMedium">{t("cameraAim.tilt.belowHorizon")}</Text>
      </MeasurementCard>
    );
  }
  return (
    <MeasurementCard
      label={t("cameraAim.tilt.label")}
      note={describeTilt(pose, guidance)}
      diagram={<TiltDiagram tiltDeg={target.tiltDeg} pose={pose} />}
    >
      <Figure
        value={t("common.degrees", { value: target.tiltDeg.toFixed(1) })}
      />
    </MeasurementCard>
  );
}
