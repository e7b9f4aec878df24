import { StyleSheet } from "react-native";

import Card from "~/components/Card";

/** A fully rounded floating row. `isLabel` pads it for text. */
export default function Pill({ isLabel = false, style, ...props }) {
  return (
    <Card
      isFloating
      style={[styles.pill, isLabel && styles.label, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    padding: 0,
    borderRadius: 25,
  },
  label: { gap: 6, paddingHorizontal: 10, paddingVertical: 6 },
});
