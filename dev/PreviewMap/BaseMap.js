import { decode } from "@googlemaps/polyline-codec";
import { canvas } from "leaflet";
import { memo, useState } from "react";
import { Pane, Polygon, Polyline } from "react-leaflet";

import { useTheme } from "~/theme";

import encodedBorders from "./data/borders.json";
import encodedLand from "./data/land.json";
import useMapView from "./useMapView";
import tampaRoads from "../../server/dev/tampaRoads.json";

const PANE_NAME = "base";
// Below Leaflet's tile pane (200), which holds the radar.
const PANE_STYLE = { zIndex: 100 };
const ENCODED_DECIMALS = 4;
const ROADS_MIN_ZOOM = 7.5;

const decodePath = (encodedPath) => decode(encodedPath, ENCODED_DECIMALS);

function addWorldCopies(paths) {
  return [-360, 0, 360].flatMap((offsetDeg) =>
    paths.map((path) => path.map(([lat, lon]) => [lat, lon + offsetDeg])),
  );
}

const LAND_RINGS = addWorldCopies(encodedLand.map(decodePath));
const BORDERS = addWorldCopies(encodedBorders.map(decodePath));
const ROADS = tampaRoads.features.map(({ geometry }) =>
  geometry.coordinates.map(([lon, lat]) => [lat, lon]),
);

/** Draws land, borders and roads. The map's background is the water. */
function BaseMap() {
  const { map: colors } = useTheme();
  const { zoom } = useMapView();
  const [renderer] = useState(() => canvas({ pane: PANE_NAME, padding: 0.5 }));
  const layerProps = { renderer, interactive: false, smoothFactor: 0.5 };

  return (
    <Pane name={PANE_NAME} style={PANE_STYLE}>
      <Polygon
        {...layerProps}
        positions={LAND_RINGS}
        pathOptions={{
          fillColor: colors.land,
          fillOpacity: 1,
          color: colors.border,
          weight: 0.5,
        }}
      />
      <Polyline
        {...layerProps}
        positions={BORDERS}
        pathOptions={{ color: colors.border, weight: 1 }}
      />
      {zoom >= ROADS_MIN_ZOOM && (
        <Polyline
          {...layerProps}
          positions={ROADS}
          pathOptions={{ color: colors.road, weight: 1.25 }}
        />
      )}
    </Pane>
  );
}

export default memo(BaseMap);
