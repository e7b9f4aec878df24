import { useEffect } from "react";

import { usePlacesStore } from "~/stores/places";

import PlaceForm from "./PlaceForm";

/** The route's params are {placeId} to edit a place, or {position?} to add one. */
export default function PlaceEditor({ navigation, route }) {
  const { placeId, position } = route.params ?? {};
  const place = usePlacesStore(({ myLocation, savedPlaces }) =>
    [myLocation, ...savedPlaces].find(({ id }) => id === placeId),
  );
  const isDeleted = placeId !== undefined && !place;

  useEffect(() => {
    if (isDeleted) navigation.goBack();
  }, [isDeleted, navigation]);

  if (isDeleted) return null;
  return <PlaceForm place={place} initialPosition={position} />;
}
