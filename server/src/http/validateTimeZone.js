import { LRUCache } from "lru-cache";
import HttpError from "./HttpError.js";

const MAX_CACHED_NAME_COUNT = 1000;

function isKnownTimeZone(timeZone) {
  try {
    new Intl.DateTimeFormat("en", { timeZone });
    return true;
  } catch {
    return false;
  }
}

// Each Intl.DateTimeFormat is slow to create and holds native memory.
const results = new LRUCache({
  max: MAX_CACHED_NAME_COUNT,
  memoMethod: isKnownTimeZone,
});

export default function validateTimeZone(timeZone) {
  if (results.memo(timeZone)) return;
  throw new HttpError(
    400,
    `timeZone must be an IANA time zone name, received "${timeZone}"`,
  );
}
