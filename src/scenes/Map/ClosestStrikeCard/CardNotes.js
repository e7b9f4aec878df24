import { StyleSheet, View } from "react-native";

import Icon from "~/components/Icon";
import Text from "~/components/Text";
import useIsLocationApproximate from "~/hooks/useIsLocationApproximate";
import useOutdatedLocationTime from "~/hooks/useOutdatedLocationTime";
import { t } from "~/i18n";
import { formatDirection, formatDistance } from "~/i18n/formatNumbers";
import { formatPastTime } from "~/i18n/formatTimes";
import { countActiveFilters, matchesFilters } from "~/lib/strikes/filters";
import { MINUTE_MS } from "~/lib/time/durations";
import { useFiltersStore } from "~/stores/filters";

const RECENT_PERIOD_MS = 10 * MINUTE_MS;

function Note({ icon, color = "onSurfaceVariant", children }) {
  return (
    <View style={styles.note}>
      <Icon name={icon} size={14} color={color} />
      <Text variant="bodySmall" color={color} style={styles.text}>
        {children}
      </Text>
    </View>
  );
}

/** The lines that qualify the card's figure. `proximity` is null unless live. */
export default function CardNotes({ place, proximity, nowMs }) {
  const filters = useFiltersStore();
  const locationTimeMs = useOutdatedLocationTime(nowMs);
  const isApproximate = useIsLocationApproximate(place);
  const { closestStrike, recentClosestStrike } = proximity ?? {};

  const hasNewerStrike =
    recentClosestStrike &&
    recentClosestStrike.id !== closestStrike.id &&
    nowMs - closestStrike.timeMs > RECENT_PERIOD_MS;
  const isHidden =
    closestStrike &&
    countActiveFilters(filters) > 0 &&
    !matchesFilters(closestStrike, filters, nowMs);

  return (
    <>
      {isHidden && <Note icon="eye-off-outline">{t("map.card.hidden")}</Note>}
      {hasNewerStrike && (
        <Note icon="lightning-bolt" color="onSurface">
          {t("map.card.recent", {
            distance: formatDistance(
              recentClosestStrike.distanceKm,
              place.unit,
            ),
            direction: formatDirection(recentClosestStrike.bearingDeg),
          })}
        </Note>
      )}
      {place.kind === "myLocation" && locationTimeMs !== null && (
        <Note icon="crosshairs-question" color="error">
          {t("common.outdatedLocation", {
            time: formatPastTime(locationTimeMs, nowMs),
          })}
        </Note>
      )}
      {isApproximate && (
        <Note icon="map-marker-radius-outline" color="error">
          {t("map.card.approximateLocation")}
        </Note>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: "row", alignItems: "center", gap: 4, marginTop: 4 },
  text: { flex: 1 },
});
