import { format } from "date-fns/format";

import { t } from "~/i18n";
import getRegionalSettings from "~/i18n/getRegionalSettings";
import groupEventsByDay from "~/lib/alerts/groupEventsByDay";

import describeAlertEvent from "./describeAlertEvent";

function getDayLines({ startMs, events }) {
  return [
    format(startMs, "EEEE, MMMM d, yyyy"),
    ...events.map((event) =>
      t("alertLog.export.line", describeAlertEvent(event)),
    ),
  ];
}

/** Returns `events`, which are newest first, as a chronological text record. */
export default function formatAlertLog(events) {
  const { timeZone } = getRegionalSettings();
  const paragraphs = [
    [
      t("alertLog.export.title"),
      t("alertLog.footnote"),
      t("alertLog.export.timeZone", { timeZone }),
    ],
    ...groupEventsByDay([...events].reverse()).map(getDayLines),
    [t("common.disclaimer.title"), t("common.disclaimer.body")],
  ];
  return paragraphs.map((lines) => lines.join("\n")).join("\n\n");
}
