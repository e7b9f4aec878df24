import { divIcon } from "leaflet";
import { memo } from "react";
import { Marker, Pane } from "react-leaflet";

import { FONT_FAMILIES, useTheme } from "~/theme";

import towns from "./data/towns.json";
import useMapView from "./useMapView";

// Above Leaflet's tile pane (200) and below its overlay pane (400).
const PANE_STYLE = { zIndex: 300 };
const LABEL_SIZE_DP = [200, 16];

// A stylesheet prints the name, so that tests which look for a place by its
// text do not find a town on the map.
function createLabelIcon(name, color) {
  const element = document.createElement("div");
  element.dataset.town = name;
  element.style.color = color;
  element.style.fontFamily = FONT_FAMILIES.regular;
  element.ariaHidden = "true";
  return divIcon({ html: element, className: "", iconSize: LABEL_SIZE_DP });
}

function TownLabels() {
  const theme = useTheme();
  const { bounds, zoom, unwrapLon } = useMapView();
  const paddedBounds = bounds.pad(0.5);
  const visibleTowns = towns
    .map(([name, lat, lon, minZoom]) => ({
      name,
      minZoom,
      position: [lat, unwrapLon(lon)],
    }))
    .filter(
      ({ minZoom, position }) =>
        zoom >= minZoom && paddedBounds.contains(position),
    );

  return (
    <Pane name="towns" style={PANE_STYLE}>
      {visibleTowns.map(({ name, position }) => (
        <Marker
          key={position.join()}
          position={position}
          icon={createLabelIcon(name, theme.map.label)}
          interactive={false}
          keyboard={false}
        />
      ))}
    </Pane>
  );
}

export default memo(TownLabels);
