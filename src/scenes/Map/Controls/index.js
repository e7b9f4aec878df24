import { StyleSheet, View } from "react-native";

import RecenterButton from "~/components/RecenterButton";

import AdPrompt from "./AdPrompt";
import AgeLegend from "./AgeLegend";
import LiveCount from "./LiveCount";
import Toolbar from "./Toolbar";

export default function Controls({
  place,
  viewport,
  strikesInView,
  isSnapshot,
  isPaused,
  onOpenSheet,
}) {
  if (isPaused) return <AdPrompt />;

  return (
    <View style={styles.controls}>
      <View style={styles.row}>
        <View style={styles.indicators}>
          <LiveCount strikesInView={strikesInView} isSnapshot={isSnapshot} />
          <AgeLegend />
        </View>
        {place && (
          <RecenterButton
            place={place}
            onPress={() => viewport.framePlace(place)}
          />
        )}
      </View>
      <Toolbar onOpenSheet={onOpenSheet} />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: 8, padding: 12, paddingTop: 0, pointerEvents: "box-none" },
  row: {
    flexDirection: "row",
    alignItems: "flex-end",
    gap: 6,
    pointerEvents: "box-none",
  },
  indicators: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    gap: 6,
    pointerEvents: "none",
  },
});
