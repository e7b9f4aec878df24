import { useNavigation } from "@react-navigation/native";

import { usePlacesStore } from "~/stores/places";

import useTierLimits from "./useTierLimits";

/**
 * Returns a function that opens the editor for a new place, at an optional
 * position. At the tier's limit it opens Upgrade instead.
 */
export default function useAddPlace() {
  const navigation = useNavigation();
  const { maxSavedPlaces } = useTierLimits();
  const savedCount = usePlacesStore((state) => state.savedPlaces.length);

  return function openNewPlace(position) {
    if (savedCount < maxSavedPlaces) {
      navigation.navigate("PlaceEditor", { position });
    } else {
      navigation.navigate("Upgrade", { reason: "places" });
    }
  };
}
