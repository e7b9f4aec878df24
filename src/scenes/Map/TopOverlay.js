import { ScrollView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import useIsNarrow from "~/components/useIsNarrow";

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
  const isNarrow = useIsNarrow();
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={[styles.overlay, { marginTop: insets.top }]}
      contentContainerStyle={[styles.content, isNarrow && styles.narrowContent]}
    >
      {hasCard && <ClosestStrikeCard place={place} onOpenSheet={onOpenSheet} />}
      <Banners place={place} region={region} isSnapshot={isSnapshot} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  overlay: { flexGrow: 0 },
  content: { gap: 8, paddingHorizontal: 12, paddingTop: 8, paddingBottom: 20 },
  narrowContent: { paddingHorizontal: 8 },
});
