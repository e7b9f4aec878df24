import ConfirmDialog from "~/components/ConfirmDialog";
import FeatureRow from "~/components/FeatureRow";
import useTierLimits from "~/hooks/useTierLimits";
import { t } from "~/i18n";
import { formatStormSize } from "~/i18n/formatStorms";
import { formatDate } from "~/i18n/formatTimes";
import { DAY_MS } from "~/lib/time/durations";

export default function FreeReplayDialog({
  storm,
  period,
  nowMs,
  onConfirm,
  onCancel,
}) {
  const { replayIntervalMs } = useTierLimits();

  return (
    <ConfirmDialog
      title={t("history.freeReplay.title")}
      body={t("history.freeReplay.body", {
        days: replayIntervalMs / DAY_MS,
        date: formatDate(nowMs + replayIntervalMs),
      })}
      confirmLabel={t("history.freeReplay.confirm")}
      confirmMode="filled"
      onConfirm={onConfirm}
      onCancel={onCancel}
    >
      <FeatureRow
        icon="lightning-bolt"
        title={period}
        body={formatStormSize(storm)}
      />
    </ConfirmDialog>
  );
}
