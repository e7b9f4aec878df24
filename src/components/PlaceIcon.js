import IconTile from "./IconTile";

export default function PlaceIcon({ place }) {
  return (
    <IconTile
      icon={place.kind === "myLocation" ? "crosshairs-gps" : "map-marker"}
    />
  );
}
