import { TZDate } from "@date-fns/tz";
import { addDays } from "date-fns/addDays";
import { formatISO } from "date-fns/formatISO";
import { startOfDay } from "date-fns/startOfDay";

const DAY_COUNT = 7;

/** Returns `{ date, startMs, endMs }` for today and the six days before in `timeZone`, oldest first. */
export default function getCalendarDays(nowMs, timeZone) {
  const now = new TZDate(nowMs, timeZone);
  const midnights = Array.from({ length: DAY_COUNT + 1 }, (_, index) =>
    startOfDay(addDays(now, index - DAY_COUNT + 1)),
  );
  return midnights.slice(0, DAY_COUNT).map((midnight, index) => ({
    date: formatISO(midnight, { representation: "date" }),
    startMs: midnight.getTime(),
    endMs: midnights[index + 1].getTime(),
  }));
}
