import { StyleSheet, View } from "react-native";

import Slider from "~/components/Slider";
import Text from "~/components/Text";

/** `suffix` follows the displayed value. */
export default function SliderRow({
  title,
  suffix = "",
  min,
  max,
  value,
  onChange,
  onRelease,
}) {
  const valueText = `${value}${suffix}`;

  return (
    <View>
      <View style={styles.header}>
        <Text variant="titleSmall">{title}</Text>
        <Text variant="titleSmall" color="primary" isTabular>
          {valueText}
        </Text>
      </View>
      {/* Shifted by `min`, because the slider draws a value of 0 at its minimum. */}
      <Slider
        label={title}
        valueText={valueText}
        min={0}
        max={max - min}
        step={1}
        value={value - min}
        onChange={(offset) => onChange(min + offset)}
        onSlidingComplete={onRelease}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    justifyContent: "space-between",
    paddingTop: 12,
  },
});
