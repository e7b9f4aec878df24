import Banner from "~/components/Banner";
import useOutdatedLocationTime from "~/hooks/useOutdatedLocationTime";
import useServerNow from "~/hooks/useServerNow";
import { t } from "~/i18n";
import { formatPastTime } from "~/i18n/formatTimes";
import { MINUTE_MS } from "~/lib/time/durations";

export default function OutdatedLocationBanner() {
  const nowMs = useServerNow(MINUTE_MS);
  const locationTimeMs = useOutdatedLocationTime(nowMs);
  if (locationTimeMs === null) return null;

  return (
    <Banner
      icon="crosshairs-question"
      message={t("common.outdatedLocation", {
        time: formatPastTime(locationTimeMs, nowMs),
      })}
    />
  );
}
