import { useState } from "react";

import Button from "~/components/Button";
import Card from "~/components/Card";
import EmptyState from "~/components/EmptyState";
import { t } from "~/i18n";
import { formatRadius } from "~/i18n/formatNumbers";
import { formatClockTime } from "~/i18n/formatTimes";

import StormList from "./StormList";
import Summary from "./Summary";

/** @param {{report: import("~/lib/history/buildHistoryReport").HistoryReport}} props */
export default function Report({ report, place, nowMs }) {
  const [selectedDate, setSelectedDate] = useState(null);
  const selectedDay = report.days.find(
    (day) => day.date === selectedDate && day.strikeCount > 0,
  );
  const hasStorms = report.storms.length > 0;
  const area = { name: place.name, radius: formatRadius(place) };
  const sectionProps = { report, selectedDay, place, nowMs };

  if (!hasStorms && !report.isCovered) {
    return (
      <Card>
        <EmptyState
          icon="map-marker-question-outline"
          title={t("history.uncovered.title")}
          body={t("history.uncovered.body", area)}
        />
      </Card>
    );
  }

  return (
    <>
      <Summary {...sectionProps} onSelectDate={setSelectedDate} />
      {hasStorms && <StormList {...sectionProps} />}
      {!hasStorms && report.week.isExact && (
        <EmptyState
          icon="radar"
          title={t("history.empty.title")}
          body={t("history.empty.body", {
            ...area,
            time: formatClockTime(report.receivedAtMs),
          })}
        />
      )}
      {selectedDay && (
        <Button
          mode="text"
          label={t("history.storms.showAll")}
          onPress={() => setSelectedDate(null)}
        />
      )}
    </>
  );
}
