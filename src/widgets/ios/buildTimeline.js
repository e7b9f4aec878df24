import { t } from "~/i18n";
import { formatDirection } from "~/i18n/formatNumbers";
import { DARK_PALETTE, LIGHT_PALETTE } from "~/theme/palettes";

import buildWidgetView from "../buildWidgetView";
import getStaleTimeMs from "../getStaleTimeMs";

function buildEntry(model, phoneTimeMs) {
  const props = {
    view: buildWidgetView(model, phoneTimeMs),
    labels: { age: t("widgets.age"), north: formatDirection(0) },
    palettes: { dark: DARK_PALETTE, light: LIGHT_PALETTE },
  };
  // UserDefaults stores the entry, and throws on an undefined or null value.
  const json = JSON.stringify(props, (key, value) => value ?? undefined);
  return { date: new Date(phoneTimeMs), props: JSON.parse(json) };
}

/** The last entry is the stale view, which iOS shows without waking the app. */
export default function buildTimeline(model, nowMs) {
  const staleTimeMs = getStaleTimeMs(model);
  const timesMs = staleTimeMs > nowMs ? [nowMs, staleTimeMs] : [nowMs];
  return timesMs.map((timeMs) => buildEntry(model, timeMs));
}
