import { StyleSheet, View } from "react-native";

import Section from "./Section";
import Skeleton from "./Skeleton";

const TEXT_WIDTHS = ["55%", "70%", "45%"];

/** The placeholder for a `Section` whose rows are loading. */
export default function SkeletonSection({ title }) {
  return (
    <Section title={title}>
      {TEXT_WIDTHS.map((width) => (
        <View key={width} style={styles.row}>
          <Skeleton width={24} height={24} />
          <Skeleton width={width} height={16} />
        </View>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingVertical: 20,
  },
});
