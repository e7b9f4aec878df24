import StatusStrip from "~/components/StatusStrip";
import useOutdatedLocationTime from "~/hooks/useOutdatedLocationTime";
import { t } from "~/i18n";
import { formatPastTime } from "~/i18n/formatTimes";

export default function OutdatedLocationNotice({ nowMs }) {
  const locationTimeMs = useOutdatedLocationTime(nowMs);
  if (locationTimeMs === null) return null;

  return (
    <StatusStrip
      icon="crosshairs-question"
      message={t("map.card.outdatedLocation", {
        time: formatPastTime(locationTimeMs, nowMs),
      })}
    />
  );
}
