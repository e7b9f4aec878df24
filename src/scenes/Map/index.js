import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import AdBanner from "./AdBanner";
import Controls from "./Controls";
import MapCanvas from "./MapCanvas";
import MapSheet from "./sheets";
import TopOverlay from "./TopOverlay";
import useInitialFocus from "./useInitialFocus";
import useReferencePlace from "./useReferencePlace";
import useStrikePolling from "./useStrikePolling";
import useStrikesInView from "./useStrikesInView";
import useViewport from "./useViewport";

// These sheets hide the card, so that the map stays visible above them.
const TALL_SHEET_NAMES = ["strike", "filters", "key", "sprites"];

export default function MapScene() {
  const isFocused = useIsFocused();
  const [sheet, setSheet] = useState(null);
  const hasTallSheet = TALL_SHEET_NAMES.includes(sheet?.name);
  const place = useReferencePlace();
  const viewport = useViewport({ place, hasTallSheet });
  const { isSnapshot, isPaused } = useStrikePolling(viewport);
  const strikesInView = useStrikesInView(viewport.bbox);

  const openSheet = (name) => setSheet({ name });
  const closeSheet = () => setSheet(null);

  function showPlace(targetPlace) {
    closeSheet();
    viewport.framePlace(targetPlace);
  }

  function showStrike(strike) {
    setSheet({ name: "strike", strike });
    viewport.panTo(strike);
  }

  const cancelInitialFocus = useInitialFocus(showPlace);

  return (
    <View style={styles.fill}>
      <View
        testID="map-area"
        style={styles.mapArea}
        onLayout={viewport.handleLayout}
        onTouchStart={cancelInitialFocus}
      >
        <View style={StyleSheet.absoluteFill}>
          <MapCanvas
            viewport={viewport}
            place={place}
            strikes={strikesInView.matching}
            selectedStrike={sheet?.strike}
            onPressStrike={showStrike}
            onPressBackground={closeSheet}
          />
        </View>
        <TopOverlay
          place={place}
          region={viewport.region}
          hasCard={!hasTallSheet}
          isSnapshot={isSnapshot}
          onOpenSheet={openSheet}
        />
        <Controls
          place={place}
          viewport={viewport}
          strikesInView={strikesInView}
          isSnapshot={isSnapshot}
          isPaused={isPaused}
          onOpenSheet={openSheet}
        />
      </View>
      <AdBanner />
      {isFocused && sheet && (
        <MapSheet
          {...sheet}
          place={place}
          strikesInView={strikesInView}
          onOpenSheet={openSheet}
          onSelectPlace={showPlace}
          onSelectStrike={showStrike}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  mapArea: { flex: 1, justifyContent: "space-between" },
});
