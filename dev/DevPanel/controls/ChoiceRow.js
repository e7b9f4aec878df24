import { StyleSheet, View } from "react-native";

import SegmentedControl from "~/components/SegmentedControl";
import Text from "~/components/Text";

/** `labels` maps each value to its label. */
export default function ChoiceRow({ title, labels, value, onChange }) {
  const options = Object.keys(labels).map((key) => ({
    value: key,
    label: labels[key],
  }));

  return (
    <View style={styles.row}>
      <Text variant="titleSmall">{title}</Text>
      <SegmentedControl
        label={title}
        options={options}
        value={value}
        onChange={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({ row: { gap: 8, paddingVertical: 12 } });
