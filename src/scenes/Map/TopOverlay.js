import { ScrollView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import Banners from "./Banners";
import ClosestStrikeCard from "./ClosestStrikeCard";

/** The card and the banners. They scroll when large text leaves no room. */
export default function TopOverlay({
  place,
  region,
  hasCard,
  isSnapshot,
  onOpenSheet,
}) {
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={[styles.overlay, { marginTop: insets.top }]}
      contentContainerStyle={styles.content}
    >
      {hasCard && <ClosestStrikeCard place={place} onOpenSheet={onOpenSheet} />}
      <Banners place={place} region={region} isSnapshot={isSnapshot} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  overlay: { flexGrow: 0 },
  content: { gap: 8, paddingHorizontal: 12, paddingTop: 8, paddingBottom: 20 },
});
