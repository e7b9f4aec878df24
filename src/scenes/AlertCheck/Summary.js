import { StyleSheet, View } from "react-native";

import Caption from "~/components/Caption";
import Card from "~/components/Card";
import Icon from "~/components/Icon";
import Text from "~/components/Text";
import useAnnouncement from "~/components/useAnnouncement";
import { t } from "~/i18n";
import summarizeAlerts from "~/lib/alerts/summarizeAlerts";

const STATUS_ICONS = {
  active: { name: "bell-ring-outline", color: "primary" },
  pending: { name: "timer-sand" },
  degraded: { name: "bell-alert-outline", color: "error" },
  inactive: { name: "bell-off-outline", color: "error" },
};

function getStatus({ activeCount, isPending }, checks, hasTestFailed) {
  if (activeCount === 0) return isPending ? "pending" : "inactive";

  const severities = checks.map(({ severity }) => severity);
  if (hasTestFailed || severities.includes("fault")) return "degraded";
  return severities.includes("pending") ? "pending" : "active";
}

export default function Summary({ conditions, checks, hasTestFailed }) {
  const summary = summarizeAlerts(conditions);
  const status = getStatus(summary, checks, hasTestFailed);
  const title = t(`alertCheck.summary.${status}.title`, {
    count: summary.activeCount,
  });
  useAnnouncement(title);

  return (
    <Card accessible style={styles.card}>
      <Icon size={36} {...STATUS_ICONS[status]} />
      <View style={styles.text}>
        <Text variant="headlineSmall">{title}</Text>
        <Caption>{t(`alertCheck.summary.${status}.body`)}</Caption>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: 12 },
  text: { flex: 1, gap: 2 },
});
