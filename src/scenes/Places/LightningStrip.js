import { View } from "react-native";

import StatusStrip from "~/components/StatusStrip";
import { t } from "~/i18n";
import describeLightningStatus from "~/i18n/describeLightningStatus";
import { formatPastTime } from "~/i18n/formatTimes";
import { MINUTE_MS } from "~/lib/time/durations";

const COUNTDOWN_DURATION_MS = 30 * MINUTE_MS;

function getProgress({ kind, remainingMs }) {
  if (kind !== "countdown") return undefined;
  return Math.min(remainingMs / COUNTDOWN_DURATION_MS, 1);
}

export default function LightningStrip({ place, status, lastStrikeAt, nowMs }) {
  const { spokenText, ...strip } = describeLightningStatus(status, place);
  const message = status.hasLightning
    ? t("common.status.lastStrike", {
        time: formatPastTime(lastStrikeAt, nowMs),
      })
    : strip.message;

  return (
    <View accessible aria-label={spokenText}>
      <StatusStrip
        {...strip}
        message={message}
        progress={getProgress(status)}
      />
    </View>
  );
}
