import { StyleSheet } from "react-native";

import Card from "~/components/Card";
import useIsNarrow from "~/components/useIsNarrow";

import NoReferencePoint from "./NoReferencePoint";
import PlaceReport from "./PlaceReport";

export default function ClosestStrikeCard({ place, onOpenSheet }) {
  const isNarrow = useIsNarrow();
  return (
    <Card
      isFloating
      testID="closest-strike-card"
      style={[styles.card, isNarrow && styles.narrowCard]}
    >
      {place ? (
        <PlaceReport place={place} onOpenSheet={onOpenSheet} />
      ) : (
        <NoReferencePoint />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 12 },
  narrowCard: { paddingHorizontal: 10 },
});
