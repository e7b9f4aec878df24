import Banner from "~/components/Banner";
import useOutdatedLocationTime from "~/hooks/useOutdatedLocationTime";
import useServerNow from "~/hooks/useServerNow";
import { t } from "~/i18n";
import { formatPastTime } from "~/i18n/formatTimes";

export default function OutdatedLocationBanner() {
  const nowMs = useServerNow();
  const locationTimeMs = useOutdatedLocationTime(nowMs);
  if (locationTimeMs === null) return null;

  return (
    <Banner
      icon="crosshairs-question"
      message={t("map.card.outdatedLocation", {
        time: formatPastTime(locationTimeMs, nowMs),
      })}
    />
  );
}
