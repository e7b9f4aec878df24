import { useShallow } from "zustand/react/shallow";

import getLocatedPlaces from "~/lib/places/getLocatedPlaces";
import { usePlacesStore } from "~/stores/places";

/** Returns the places that have coordinates, My Location first. */
export default function useLocatedPlaces() {
  return usePlacesStore(useShallow(getLocatedPlaces));
}
