import { Circle, Polyline } from "react-leaflet";

import {
  CIRCLE_STROKE_WIDTH_DP,
  LINE_WIDTH_DP,
} from "~/services/map/constants";
import { useTheme } from "~/theme";

import SymbolMarker from "./SymbolMarker";
import useMapView from "./useMapView";

/** Draws the circles, the line and the markers of the map contract. */
export default function Overlays({ markers, circles, line }) {
  const theme = useTheme();
  const { unwrapLon } = useMapView();

  return (
    <>
      {circles.map(({ key, lat, lon, radiusKm }) => (
        <Circle
          key={key}
          center={[lat, unwrapLon(lon)]}
          radius={radiusKm * 1000}
          interactive={false}
          pathOptions={{
            color: theme.map.circleStroke,
            weight: CIRCLE_STROKE_WIDTH_DP,
            fillColor: theme.map.circleFill,
            fillOpacity: 1,
          }}
        />
      ))}
      {line && (
        <Polyline
          positions={line.map(({ lat, lon }) => [lat, unwrapLon(lon)])}
          interactive={false}
          pathOptions={{ color: theme.map.line, weight: LINE_WIDTH_DP }}
        />
      )}
      {markers.map(({ key, lat, lon, symbol, zIndex, title }) => (
        <SymbolMarker
          key={key}
          lat={lat}
          lon={unwrapLon(lon)}
          symbol={symbol}
          zIndex={zIndex}
          title={title}
        />
      ))}
    </>
  );
}
