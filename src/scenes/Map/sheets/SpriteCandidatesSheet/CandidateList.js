import Caption from "~/components/Caption";
import DividedList from "~/components/DividedList";
import useServerNow from "~/hooks/useServerNow";
import { t } from "~/i18n";
import { formatPastTime } from "~/i18n/formatTimes";

import CandidateRow from "./CandidateRow";

export default function CandidateList({
  result,
  unit,
  isStale,
  onSelectStrike,
}) {
  const nowMs = useServerNow();
  return (
    <>
      <DividedList>
        {result.candidates.map((candidate) => (
          <CandidateRow
            key={candidate.strike.id}
            candidate={candidate}
            unit={unit}
            nowMs={nowMs}
            isStale={isStale}
            onPress={() => onSelectStrike(candidate.strike)}
          />
        ))}
      </DividedList>
      <Caption>
        {t("sprites.listNote", {
          time: formatPastTime(result.responseTimeMs, nowMs),
        })}
      </Caption>
    </>
  );
}
