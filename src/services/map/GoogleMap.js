import { StyleSheet } from "react-native";
import MapView, { Polyline, PROVIDER_GOOGLE, UrlTile } from "react-native-maps";

import { NO_PADDING } from "~/lib/viewport/constants";
import buildMapStyle from "~/services/map/buildMapStyle";
import { LINE_WIDTH_DP, MAX_ZOOM_LEVEL } from "~/services/map/constants";
import { fromNativePoint, toNativePoint } from "~/services/map/nativeGeometry";
import RadiusCircle from "~/services/map/RadiusCircle";
import SymbolMarker from "~/services/map/SymbolMarker";
import useCamera from "~/services/map/useCamera";
import { useTheme } from "~/theme";

/**
 * The map on a phone. It requires a Google Maps key in the app config.
 *
 * @param {import("./types").MapProps} props
 */
export default function GoogleMap({
  initialRegion,
  cameraTarget = null,
  isAnimated = true,
  markers = [],
  circles = [],
  line = null,
  tileUrl = null,
  padding = NO_PADDING,
  isInteractive = true,
  accessibilityLabel,
  onRegionChange,
  onPress,
  onLongPress,
}) {
  const theme = useTheme();
  const cameraProps = useCamera({
    initialRegion,
    cameraTarget,
    isAnimated,
    padding,
    onRegionChange,
  });

  function handlePress({ nativeEvent }) {
    // A marker's press can bubble here as well as reach onMarkerPress.
    if (nativeEvent.action === "marker-press") return;
    onPress?.(fromNativePoint(nativeEvent.coordinate));
  }

  function handleMarkerPress({ nativeEvent }) {
    onPress?.(fromNativePoint(nativeEvent.coordinate));
  }

  function handleLongPress({ nativeEvent }) {
    onLongPress?.(fromNativePoint(nativeEvent.coordinate));
  }

  return (
    <MapView
      {...cameraProps}
      testID="map"
      accessibilityLabel={accessibilityLabel}
      style={styles.map}
      provider={PROVIDER_GOOGLE}
      customMapStyle={buildMapStyle(theme.map)}
      maxZoomLevel={MAX_ZOOM_LEVEL}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      moveOnMarkerPress={false}
      toolbarEnabled={false}
      zoomControlEnabled={false}
      showsIndoors={false}
      onPress={handlePress}
      onMarkerPress={handleMarkerPress}
      onLongPress={handleLongPress}
    >
      {/* iOS cannot change the template of a mounted layer, hence the key. */}
      {tileUrl && (
        <UrlTile key={tileUrl} testID="map-tiles" urlTemplate={tileUrl} />
      )}
      {circles.map(({ key, lat, lon, radiusKm }) => (
        <RadiusCircle key={key} lat={lat} lon={lon} radiusKm={radiusKm} />
      ))}
      {line && (
        <Polyline
          testID="map-line"
          coordinates={line.map(toNativePoint)}
          geodesic
          strokeColor={theme.map.line}
          strokeWidth={LINE_WIDTH_DP}
          zIndex={2}
        />
      )}
      {markers.map(({ key, lat, lon, symbol, zIndex, title }) => (
        <SymbolMarker
          key={key}
          lat={lat}
          lon={lon}
          symbol={symbol}
          zIndex={zIndex}
          title={title}
        />
      ))}
    </MapView>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
});
