import { parseISO } from "date-fns/parseISO";
import { View } from "react-native";

import Caption from "~/components/Caption";
import Figure from "~/components/Figure";
import Text from "~/components/Text";
import { t } from "~/i18n";
import { formatCount, formatRadius } from "~/i18n/formatNumbers";
import { formatWeekday } from "~/i18n/formatStorms";
import { formatDate, formatPastTime } from "~/i18n/formatTimes";

function describeScope({ report, selectedDay, place, nowMs }) {
  const radius = formatRadius(place);
  if (selectedDay) {
    const dayStart = parseISO(selectedDay.date);
    return t("history.summary.day", {
      weekday: formatWeekday(dayStart, nowMs),
      date: formatDate(dayStart),
      radius,
    });
  }
  if (report.isCurrent) return t("history.summary.week", { radius });

  const time = formatPastTime(report.receivedAtMs, nowMs);
  return t("history.summary.outdatedWeek", { time, radius });
}

/** The strike count of `selectedDay`, or of the week without one. */
export default function Headline({ report, selectedDay, place, nowMs }) {
  const { strikeCount, isExact } = selectedDay ?? report.week;
  const value = formatCount(strikeCount);

  return (
    <View accessible>
      {isExact || strikeCount > 0 ? (
        <Figure
          value={isExact ? value : t("history.chart.lowerBound", { value })}
          suffix={t("history.summary.unit", { count: strikeCount })}
          color={report.isCurrent ? "onSurface" : "onSurfaceVariant"}
        />
      ) : (
        <Text variant="headlineMedium">{t("history.summary.unknown")}</Text>
      )}
      <Caption>{describeScope({ report, selectedDay, place, nowMs })}</Caption>
    </View>
  );
}
