import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { useState } from "react";

import Button from "~/components/Button";
import Caption from "~/components/Caption";
import Icon from "~/components/Icon";
import ListRow from "~/components/ListRow";
import Section from "~/components/Section";
import { t } from "~/i18n";
import groupEventsByDay from "~/lib/alerts/groupEventsByDay";
import { getServerNowMs } from "~/stores/clock";

import describeAlertEvent from "./describeAlertEvent";

const PAGE_SIZE = 50;
const KIND_ICONS = {
  strike: { name: "lightning-bolt", color: "warning" },
  allClear: { name: "bell-check-outline", color: "primary" },
};

function formatDay(startMs) {
  const ageDays = differenceInCalendarDays(getServerNowMs(), startMs);
  if (ageDays === 0) return t("alertLog.today");
  if (ageDays === 1) return t("alertLog.yesterday");
  return format(startMs, "EEEE, MMM d");
}

function EventRow({ event }) {
  const { title, description, time } = describeAlertEvent(event);
  return (
    <ListRow
      accessible
      leading={<Icon {...KIND_ICONS[event.kind]} />}
      title={title}
      description={description}
      trailing={<Caption isTabular>{time}</Caption>}
    />
  );
}

export default function EventList({ events }) {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);

  return (
    <>
      {groupEventsByDay(events.slice(0, visibleCount)).map((day) => (
        <Section key={day.startMs} title={formatDay(day.startMs)}>
          {day.events.map((event) => (
            <EventRow key={event.id} event={event} />
          ))}
        </Section>
      ))}
      {events.length > visibleCount && (
        <Button
          mode="text"
          label={t("alertLog.showEarlier")}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      <Caption isCentered>{t("alertLog.footnote")}</Caption>
    </>
  );
}
