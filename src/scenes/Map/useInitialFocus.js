import { useNavigation, useRoute } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";
import useLatestCallback from "use-latest-callback";

import useLocatedPlaces from "~/hooks/useLocatedPlaces";
import { setReferencePlace, useMapStore } from "~/stores/map";
import { usePhoneStore } from "~/stores/phone";
import { usePlacesStore } from "~/stores/places";
import { useProximityStore } from "~/stores/proximity";

/**
 * Shows the place of a tapped notification or widget. Without a tap, it shows
 * My Location once per launch; the returned function cancels that.
 */
export default function useInitialFocus(showPlace) {
  const navigation = useNavigation();
  const linkedPlaceId = useRoute().params?.placeId;
  const places = useLocatedPlaces();
  const isPendingRef = useRef(true);

  const focusPlace = useLatestCallback((placeId) => {
    const place = places.find(({ id }) => id === placeId);
    if (!place) return;
    isPendingRef.current = false;
    setReferencePlace(place.id);
    showPlace(place);
  });

  useEffect(() => {
    if (!linkedPlaceId) return;
    focusPlace(linkedPlaceId);
    navigation.setParams({ placeId: undefined });
  }, [linkedPlaceId, navigation, focusPlace]);

  // Offline, the map stays on the last region, where the cached strikes are.
  const [hasLastRegion] = useState(useMapStore.getState().lastRegion !== null);
  const isOnline = useProximityStore(({ dataStatus }) =>
    ["live", "delayed"].includes(dataStatus),
  );
  const hasCurrentFix = usePhoneStore((state) => state.hasCurrentFix);
  const canFocusMyLocation = hasCurrentFix && (isOnline || !hasLastRegion);

  useEffect(() => {
    if (canFocusMyLocation && isPendingRef.current) {
      focusPlace(usePlacesStore.getState().myLocation.id);
    }
  }, [canFocusMyLocation, focusPlace]);

  return function cancelInitialFocus() {
    isPendingRef.current = false;
  };
}
