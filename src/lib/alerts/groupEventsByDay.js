import { startOfDay } from "date-fns/startOfDay";

/** Groups alert events by the local day of `sentAt`, keeping their order. */
export default function groupEventsByDay(events) {
  const days = [];
  for (const event of events) {
    const startMs = startOfDay(event.sentAt).getTime();
    if (days.at(-1)?.startMs !== startMs) days.push({ startMs, events: [] });
    days.at(-1).events.push(event);
  }
  return days;
}
