import { StyleSheet } from "react-native";

import Card from "~/components/Card";

import NoReferencePoint from "./NoReferencePoint";
import PlaceReport from "./PlaceReport";

export default function ClosestStrikeCard({ place, onOpenSheet }) {
  return (
    <Card isFloating testID="closest-strike-card" style={styles.card}>
      {place ? (
        <PlaceReport place={place} onOpenSheet={onOpenSheet} />
      ) : (
        <NoReferencePoint />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: 12 } });
