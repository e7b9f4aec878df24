import { LRUCache } from "lru-cache";

const MAX_FORMATTER_COUNT = 1000;

function createFormatter({ locale, timeZone }) {
  const { hour12 } = new Intl.DateTimeFormat(locale, {
    hour: "numeric",
  }).resolvedOptions();
  return new Intl.DateTimeFormat("en-US", {
    timeZone,
    hour: "numeric",
    minute: "2-digit",
    hourCycle: hour12 ? "h12" : "h23",
  });
}

// Creating a formatter costs more than everything else in a push.
const formatters = new LRUCache({
  max: MAX_FORMATTER_COUNT,
  memoMethod: (_key, _staleValue, { context }) => createFormatter(context),
});

/** Formats `timeMs` in English, in `timeZone`, with the hour cycle of `locale`. */
export default function formatClockTime(timeMs, { locale, timeZone }) {
  return formatters
    .memo(`${locale} ${timeZone}`, { context: { locale, timeZone } })
    .format(timeMs);
}
