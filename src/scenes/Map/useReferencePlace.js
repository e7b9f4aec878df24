import useLocatedPlaces from "~/hooks/useLocatedPlaces";
import { useMapStore } from "~/stores/map";

/** Returns the chosen place, else My Location, else the first saved, else null. */
export default function useReferencePlace() {
  const places = useLocatedPlaces();
  const placeId = useMapStore((state) => state.referencePlaceId);
  return places.find((place) => place.id === placeId) ?? places[0] ?? null;
}
