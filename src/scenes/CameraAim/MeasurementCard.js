import { StyleSheet, View } from "react-native";

import Caption from "~/components/Caption";
import Card from "~/components/Card";

/** A value (`children`) between its `label` and a `note`, beside a `diagram`. */
export default function MeasurementCard({ label, note, diagram, children }) {
  return (
    <Card accessible>
      <View style={styles.row}>
        <View style={styles.text}>
          <Caption>{label}</Caption>
          {children}
        </View>
        {diagram}
      </View>
      <Caption isTabular>{note}</Caption>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
  },
  text: { flexShrink: 1 },
});
