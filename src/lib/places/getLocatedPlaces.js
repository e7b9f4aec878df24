/** Returns the places that have coordinates, My Location first. */
export default function getLocatedPlaces({ myLocation, savedPlaces }) {
  return myLocation.lat === null ? savedPlaces : [myLocation, ...savedPlaces];
}
