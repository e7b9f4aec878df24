import { StyleSheet, View } from "react-native";

import Card from "~/components/Card";
import StatusStrip from "~/components/StatusStrip";
import { t } from "~/i18n";

import DayColumn from "./DayColumn";
import Headline from "./Headline";

const MAX_BAR_HEIGHT_DP = 120;

function describeMissingData({ isCovered, incompleteDayCount }) {
  if (!isCovered) return t("history.summary.partlyCovered");
  if (incompleteDayCount === 0) return null;
  return t("history.summary.incomplete", { count: incompleteDayCount });
}

/** The total and the 7-day chart. `onSelectDate` receives null to deselect. */
export default function Summary({
  report,
  selectedDay,
  place,
  nowMs,
  onSelectDate,
}) {
  const maxCount = Math.max(1, ...report.days.map((day) => day.strikeCount));
  const missingDataText = describeMissingData(report);

  return (
    <Card style={styles.card}>
      <Headline
        report={report}
        selectedDay={selectedDay}
        place={place}
        nowMs={nowMs}
      />
      <View style={styles.chart}>
        {report.days.map((day) => (
          <DayColumn
            key={day.date}
            day={day}
            barHeightDp={(day.strikeCount / maxCount) * MAX_BAR_HEIGHT_DP}
            isCurrent={report.isCurrent}
            isSelected={day === selectedDay}
            nowMs={nowMs}
            onPress={() => onSelectDate(day === selectedDay ? null : day.date)}
          />
        ))}
      </View>
      {missingDataText && (
        <StatusStrip icon="help-circle-outline" message={missingDataText} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14 },
  chart: { flexDirection: "row", marginHorizontal: -8, marginVertical: -6 },
});
