const HIDDEN = [{ visibility: "off" }];

/** Returns a Google Maps style in the colours of `theme.map`. */
export default function buildMapStyle({ land, water, road, label, border }) {
  return [
    { elementType: "geometry", stylers: [{ color: land }] },
    { elementType: "labels.icon", stylers: HIDDEN },
    { elementType: "labels.text.fill", stylers: [{ color: label }] },
    { elementType: "labels.text.stroke", stylers: [{ color: land }] },
    {
      featureType: "administrative",
      elementType: "geometry.stroke",
      stylers: [{ color: border }],
    },
    {
      featureType: "road",
      elementType: "geometry",
      stylers: [{ color: road }],
    },
    {
      featureType: "water",
      elementType: "geometry",
      stylers: [{ color: water }],
    },
    { featureType: "poi", stylers: HIDDEN },
    { featureType: "transit", stylers: HIDDEN },
  ];
}
