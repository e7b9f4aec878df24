import NativeSlider from "@react-native-community/slider";
import { StyleSheet } from "react-native";

import { useTheme } from "~/theme";

/** `valueText` is what a screen reader says for `value`. */
export default function Slider({
  label,
  valueText,
  min,
  max,
  onChange,
  ...props
}) {
  const { colors } = useTheme();
  return (
    <NativeSlider
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      minimumValue={min}
      maximumValue={max}
      onValueChange={onChange}
      tapToSeek
      minimumTrackTintColor={colors.primary}
      maximumTrackTintColor={colors.outline}
      thumbTintColor={colors.primary}
      style={styles.slider}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ slider: { minHeight: 48 } });
