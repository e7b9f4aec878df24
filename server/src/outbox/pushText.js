import { QUIET_PERIOD_MS } from "../alerts/alertRules.js";
import { KM_PER_UNIT } from "../geo/constants.js";
import getCompassPoint from "../geo/getCompassPoint.js";
import formatClockTime from "./formatClockTime.js";

export const TEST_PUSH_TEXT = {
  title: "Nearbolt test alert",
  body: "This is only a test. Lightning alerts will arrive like this one.",
};

// My Location is the last uploaded position, which the user may have left.
function formatPlace({ placeKind, placeName, placeLocality }) {
  if (placeKind !== "myLocation") return placeName;
  return `${placeName} (${placeLocality ?? "last known"})`;
}

export function formatStrikeText(push, { street, locality }) {
  const distance = (push.nearestKm / KM_PER_UNIT[push.unit]).toFixed(1);
  const direction = getCompassPoint(push.bearingDeg);
  const time = formatClockTime(push.occurredAtMs, push);
  const address = [street, locality].filter(Boolean).join(", ");
  const detection = address
    ? `Detected at ${time} near ${address}`
    : `Detected at ${time}`;
  return {
    title: `Lightning ${distance} ${push.unit} ${direction} of ${formatPlace(push)}`,
    body: `${detection}. If you hear thunder, go indoors.`,
  };
}

// Clock times keep the text true however late the phone shows it.
export function formatAllClearText(push) {
  const start = formatClockTime(push.occurredAtMs - QUIET_PERIOD_MS, push);
  const end = formatClockTime(push.occurredAtMs, push);
  return {
    title: `All-clear for ${formatPlace(push)}`,
    body: `No lightning detected within ${push.radiusValue} ${push.unit} for 30 minutes (${start} to ${end}). If you hear thunder, stay indoors.`,
  };
}
