import "leaflet/dist/leaflet.css";
import "./styles.css";

import { useState } from "react";
import { MapContainer, TileLayer } from "react-leaflet";
import { StyleSheet, View } from "react-native";

import { NO_PADDING } from "~/lib/viewport/constants";
import { MAX_LAT_DEG } from "~/lib/viewport/mercator";
import { MAX_ZOOM_LEVEL } from "~/services/map/constants";
import { useTheme } from "~/theme";

import BaseMap from "./BaseMap";
import Camera from "./Camera";
import Overlays from "./Overlays";
import PressEvents from "./PressEvents";
import TownLabels from "./TownLabels";

const CONTAINER_STYLE = { position: "absolute", inset: 0, background: "none" };
// Stops a pan at the poles only: worldCopyJump keeps longitudes far inside.
const MAX_BOUNDS = [
  [-MAX_LAT_DEG, -3600],
  [MAX_LAT_DEG, 3600],
];

/**
 * The map in a browser, where react-native-maps does not run. It needs no
 * network and no key.
 *
 * @param {import("~/services/map/types").MapProps} props
 */
export default function PreviewMap({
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
  const [size, setSize] = useState({ width: 0, height: 0 });

  return (
    <View
      testID="map"
      role="group"
      aria-label={accessibilityLabel}
      style={[styles.map, { backgroundColor: theme.map.water }]}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      <MapContainer
        style={CONTAINER_STYLE}
        center={[initialRegion.lat, initialRegion.lon]}
        zoom={MAX_ZOOM_LEVEL}
        maxZoom={MAX_ZOOM_LEVEL}
        zoomSnap={0}
        maxBounds={MAX_BOUNDS}
        maxBoundsViscosity={1}
        worldCopyJump
        trackResize={false}
        boxZoom={false}
        zoomControl={false}
        attributionControl={false}
      >
        <BaseMap />
        <TownLabels />
        {tileUrl && <TileLayer key={tileUrl} url={tileUrl} />}
        <Overlays markers={markers} circles={circles} line={line} />
        <PressEvents onPress={onPress} onLongPress={onLongPress} />
        <Camera
          initialRegion={initialRegion}
          cameraTarget={cameraTarget}
          isAnimated={isAnimated}
          isInteractive={isInteractive}
          size={size}
          padding={padding}
          onRegionChange={onRegionChange}
        />
      </MapContainer>
    </View>
  );
}

const styles = StyleSheet.create({
  // zIndex starts a stacking context, so Leaflet's panes stay below siblings.
  map: { flex: 1, overflow: "hidden", zIndex: 0 },
});
