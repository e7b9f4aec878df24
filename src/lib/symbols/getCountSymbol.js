import { STALE_BAND } from "~/lib/symbols/ageBands";
import { COUNT_TIERS } from "~/lib/symbols/constants";
import getAgeBand from "~/lib/symbols/getAgeBand";

/**
 * Returns the name of the count circle for a cluster of 10 or more strikes,
 * as in "count-25-age0".
 */
export default function getCountSymbol(cluster, { nowMs, isStale }) {
  const tier = COUNT_TIERS.findLast(
    ({ minCount }) => cluster.count >= minCount,
  );
  const band = isStale ? STALE_BAND : getAgeBand(cluster.newestStrike, nowMs);
  return `count-${tier.minCount}-${band.name}`;
}
