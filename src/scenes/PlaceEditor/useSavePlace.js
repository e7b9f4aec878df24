import { useNavigation } from "@react-navigation/native";
import { useRef } from "react";

import useTierLimits from "~/hooks/useTierLimits";
import { parsePlaceName } from "~/lib/places/placeName";
import { addPlace, updatePlace, usePlacesStore } from "~/stores/places";
import trackEvent from "~/stores/trackEvent";

/** Returns a function that stores the form's values once and closes the editor. */
export default function useSavePlace(place, onSaved) {
  const navigation = useNavigation();
  const { maxSavedPlaces } = useTierLimits();
  const isSubmittedRef = useRef(false);

  return function savePlace({ name, position, radius }) {
    // The second tap of a double tap can arrive before the editor unmounts.
    if (isSubmittedRef.current) return;
    isSubmittedRef.current = true;

    const fields = { name: parsePlaceName(name).name, ...position, ...radius };
    navigation.goBack();

    if (place) {
      updatePlace(place.id, place.kind === "myLocation" ? radius : fields);
      onSaved();
    } else if (usePlacesStore.getState().savedPlaces.length < maxSavedPlaces) {
      addPlace(fields);
      onSaved();
      trackEvent("placeAdded");
    } else {
      // Pro ended while the editor was open. The draft keeps the values.
      navigation.navigate("Upgrade", { reason: "places" });
    }
  };
}
