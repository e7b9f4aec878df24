import { useMemo } from "react";

import useLocatedPlaces from "~/hooks/useLocatedPlaces";
import useProximity from "~/hooks/useProximity";
import { useClockStore } from "~/stores/clock";
import { useSettingsStore } from "~/stores/settings";

/**
 * Returns the model of a Pro user's widgets: the chosen place, else the first
 * place that has coordinates.
 * @returns {import("./types").WidgetModel}
 */
export default function useWidgetModel() {
  const places = useLocatedPlaces();
  const placeId = useSettingsStore((state) => state.widgetPlaceId);
  const place = places.find(({ id }) => id === placeId) ?? places[0] ?? null;
  const { proximity } = useProximity(place);
  const clockOffsetMs = useClockStore((state) => state.offsetMs ?? 0);

  return useMemo(
    () => ({ hasWidgets: true, place, proximity, clockOffsetMs }),
    [place, proximity, clockOffsetMs],
  );
}
