import { useReducedMotion } from "react-native-reanimated";

import useAddPlace from "~/hooks/useAddPlace";
import useLocatedPlaces from "~/hooks/useLocatedPlaces";
import useProximity from "~/hooks/useProximity";
import { t } from "~/i18n";
import findMarkerAt from "~/lib/markers/findMarkerAt";
import { getPlaceCircle } from "~/lib/places/circle";
import { matchesFilters } from "~/lib/strikes/filters";
import { useServices } from "~/services/ServicesContext";
import { useFiltersStore } from "~/stores/filters";

import useMarkers from "./useMarkers";
import useRadarTileUrl from "./useRadarTileUrl";
import useStrikesTimeMs from "./useStrikesTimeMs";

/** Returns the card's strike while it is live and passes the filters. */
function useVisibleClosestStrike(place) {
  const { proximity, dataStatus } = useProximity(place);
  const filters = useFiltersStore();
  const nowMs = useStrikesTimeMs();
  const strike = dataStatus === "live" ? proximity?.closestStrike : null;
  return strike && matchesFilters(strike, filters, nowMs) ? strike : null;
}

export default function MapCanvas({
  viewport,
  place,
  strikes,
  selectedStrike,
  onPressStrike,
  onPressBackground,
}) {
  const { Map } = useServices();
  const places = useLocatedPlaces();
  const closestStrike = useVisibleClosestStrike(place);
  const markers = useMarkers({
    strikes,
    closestStrike,
    selectedStrike,
    viewport,
  });
  const tileUrl = useRadarTileUrl();
  const openNewPlace = useAddPlace();
  const isMotionReduced = useReducedMotion();

  function handlePress(point) {
    const { bbox, widthDp } = viewport;
    const marker = findMarkerAt({ markers, point, bbox, widthDp });
    if (marker?.strike) onPressStrike(marker.strike);
    else if (marker?.zoomRegion) viewport.frameRegion(marker.zoomRegion);
    else onPressBackground();
  }

  return (
    <Map
      accessibilityLabel={t("map.label")}
      initialRegion={viewport.initialRegion}
      cameraTarget={viewport.cameraTarget}
      isAnimated={!isMotionReduced}
      padding={viewport.padding}
      markers={markers}
      circles={places.map((each) => ({
        ...getPlaceCircle(each),
        key: each.id,
      }))}
      line={closestStrike && [place, closestStrike]}
      tileUrl={tileUrl}
      onRegionChange={viewport.handleRegionChange}
      onPress={handlePress}
      onLongPress={openNewPlace}
    />
  );
}
