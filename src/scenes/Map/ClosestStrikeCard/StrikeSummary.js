import { View } from "react-native";

import Caption from "~/components/Caption";
import Figure from "~/components/Figure";
import Text from "~/components/Text";
import { t } from "~/i18n";
import {
  formatDirection,
  formatDistanceValue,
  formatSpokenDirection,
  formatSpokenDistance,
} from "~/i18n/formatNumbers";
import { formatAge, formatPastTime } from "~/i18n/formatTimes";

export default function StrikeSummary({ strike, unit, isLive, nowMs }) {
  const color = isLive ? "onSurface" : "onSurfaceVariant";
  const time = formatPastTime(strike.timeMs, nowMs);
  const name = strike.street ?? strike.locality;
  const context = name && t("map.card.near", { name });
  // It holds the clock time, not the age, so it does not change on each tick.
  const spokenSummary = t("map.card.spokenStrike", {
    distance: formatSpokenDistance(strike.distanceKm, unit),
    direction: formatSpokenDirection(strike.bearingDeg),
    time,
  });

  return (
    <View
      accessible
      aria-label={[spokenSummary, context].filter(Boolean).join(", ")}
    >
      <Figure
        value={formatDistanceValue(strike.distanceKm, unit)}
        suffix={`${t(`common.unit.${unit}`)} ${formatDirection(strike.bearingDeg)}`}
        color={color}
      />
      <Caption numberOfLines={2}>
        <Text variant="labelMedium" color={color} isTabular>
          {isLive ? formatAge(nowMs - strike.timeMs) : time}
        </Text>
        {context && ` · ${context}`}
      </Caption>
    </View>
  );
}
