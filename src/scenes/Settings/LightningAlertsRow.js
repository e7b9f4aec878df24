import SwitchRow from "~/components/SwitchRow";
import useAlertConditions from "~/hooks/useAlertConditions";
import { t } from "~/i18n";
import summarizeAlerts from "~/lib/alerts/summarizeAlerts";
import { updateSettings } from "~/stores/settings";

function describeInactiveAlerts({ faults, isPending }) {
  if (faults.length > 0) return t(`places.blockers.${faults[0].reason}`);
  return t(`settings.alerts.summary.${isPending ? "pending" : "off"}`);
}

function describeActiveAlerts({ activeCount, faults }, dataStatus) {
  if (faults.length > 0) {
    return t("settings.alerts.summary.partlyActive", {
      activeCount,
      enabledCount: activeCount + faults.length,
    });
  }
  return dataStatus === "delayed"
    ? t("settings.alerts.summary.delayed")
    : t("settings.alerts.summary.active", { count: activeCount });
}

export default function LightningAlertsRow() {
  const conditions = useAlertConditions();
  const summary = summarizeAlerts(conditions);
  const isActive = summary.activeCount > 0;

  return (
    <SwitchRow
      icon={isActive ? "bell-outline" : "bell-off-outline"}
      color={summary.faults.length > 0 ? "error" : undefined}
      title={t("settings.alerts.lightning")}
      description={
        isActive
          ? describeActiveAlerts(summary, conditions.dataStatus)
          : describeInactiveAlerts(summary)
      }
      isOn={conditions.alertsOn}
      onChange={(alertsOn) => updateSettings({ alertsOn })}
    />
  );
}
