import useServerNow from "~/hooks/useServerNow";
import { MINUTE_MS } from "~/lib/time/durations";
import { getRadarTileUrl } from "~/network/dataSources";
import { useDataSourcesStore } from "~/stores/dataSources";
import { useMapStore } from "~/stores/map";

const FRAME_DURATION_MS = 5 * MINUTE_MS;

/** Returns the current radar frame's URL template, or null when radar is off. */
export default function useRadarTileUrl() {
  const isRadarOn = useMapStore((state) => state.isRadarOn);
  const isAvailable = useDataSourcesStore((state) => state.radar?.isAvailable);
  const frame = Math.floor(useServerNow(MINUTE_MS) / FRAME_DURATION_MS);
  return isRadarOn && isAvailable ? getRadarTileUrl(frame) : null;
}
