import { StyleSheet, View } from "react-native";

import Card from "./Card";
import DividedList from "./DividedList";
import SectionLabel from "./SectionLabel";

/** A card of rows under an optional title. */
export default function Section({ title, children }) {
  return (
    <View style={styles.section}>
      {title && <SectionLabel>{title}</SectionLabel>}
      <Card style={styles.card}>
        <DividedList>{children}</DividedList>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8 },
  card: { paddingVertical: 0 },
});
