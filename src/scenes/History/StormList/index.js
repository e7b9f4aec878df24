import { parseISO } from "date-fns/parseISO";

import Section from "~/components/Section";
import { t } from "~/i18n";
import { formatStormPeriod, formatWeekday } from "~/i18n/formatStorms";
import {
  isStormOnDate,
  isStormOngoing,
  partitionStorms,
} from "~/lib/history/storms";

import FreeReplayDialog from "./FreeReplayDialog";
import FreeReplayNotice from "./FreeReplayNotice";
import StormRow from "./StormRow";
import useReplayGate from "./useReplayGate";

function getSectionTitle(groupName, selectedDay, nowMs) {
  const title = t(`history.storms.${groupName}`);
  if (!selectedDay) return title;
  const weekday = formatWeekday(parseISO(selectedDay.date), nowMs);
  return t("history.storms.titleOnDay", { title, weekday });
}

/** The storms of `selectedDay`, or of the week without one. */
export default function StormList({ report, selectedDay, place, nowMs }) {
  const gate = useReplayGate(place, nowMs);
  const storms = selectedDay
    ? report.storms.filter((storm) => isStormOnDate(storm, selectedDay.date))
    : report.storms;
  const groups = Object.entries(partitionStorms(storms, nowMs)).filter(
    ([, groupStorms]) => groupStorms.length > 0,
  );
  const maxCount = Math.max(...report.storms.map((storm) => storm.count));

  function formatPeriod(storm) {
    const isOngoing = isStormOngoing(storm, nowMs);
    return formatStormPeriod(storm, { nowMs, isOngoing });
  }

  return (
    <>
      <FreeReplayNotice access={gate.access} />
      {groups.map(([groupName, groupStorms]) => (
        <Section
          key={groupName}
          title={getSectionTitle(groupName, selectedDay, nowMs)}
        >
          {groupStorms.map((storm) => (
            <StormRow
              key={storm.id}
              storm={storm}
              period={formatPeriod(storm)}
              isMinor={groupName === "minor"}
              relativeSize={storm.count / maxCount}
              accessKind={gate.access.kind}
              onReplay={() => gate.requestReplay(storm)}
            />
          ))}
        </Section>
      ))}
      {gate.pendingStorm && (
        <FreeReplayDialog
          storm={gate.pendingStorm}
          period={formatPeriod(gate.pendingStorm)}
          nowMs={nowMs}
          onConfirm={gate.confirmReplay}
          onCancel={gate.cancelReplay}
        />
      )}
    </>
  );
}
