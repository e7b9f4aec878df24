import StatusStrip from "~/components/StatusStrip";
import useTierLimits from "~/hooks/useTierLimits";
import { t } from "~/i18n";
import { formatDate } from "~/i18n/formatTimes";
import { DAY_MS } from "~/lib/time/durations";

/** @param {{access: import("~/lib/entitlement/getReplayAccess").ReplayAccess}} props */
export default function FreeReplayNotice({ access }) {
  const { replayIntervalMs } = useTierLimits();
  if (access.kind === "unlimited") return null;

  return access.kind === "spent" ? (
    <StatusStrip
      icon="calendar-clock"
      message={t("history.freeReplay.spent", {
        date: formatDate(access.nextFreeAt),
      })}
    />
  ) : (
    <StatusStrip
      icon="play-circle-outline"
      message={t("history.freeReplay.available", {
        days: replayIntervalMs / DAY_MS,
      })}
    />
  );
}
