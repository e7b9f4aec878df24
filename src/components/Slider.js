import NativeSlider from "@react-native-community/slider";
import { StyleSheet, View } from "react-native";

import { useTheme } from "~/theme";

const ACCESSIBILITY_ACTIONS = [{ name: "increment" }, { name: "decrement" }];
const CONTINUOUS_STEP_COUNT = 20;

/** `valueText` is what a screen reader says for `value`. */
export default function Slider({
  label,
  valueText,
  value,
  min,
  max,
  step,
  onChange,
  onSlidingStart,
  onSlidingComplete,
}) {
  const { colors } = useTheme();

  function handleAccessibilityAction({ nativeEvent }) {
    const direction = nativeEvent.actionName === "increment" ? 1 : -1;
    const change = direction * (step ?? (max - min) / CONTINUOUS_STEP_COUNT);
    const newValue = Math.min(Math.max(value + change, min), max);
    onChange(newValue);
    onSlidingComplete?.(newValue);
  }

  // Screen readers use the wrapper: VoiceOver cannot adjust the native slider,
  // and TalkBack never makes it report a completed change.
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={valueText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
    >
      <View aria-hidden>
        <NativeSlider
          testID="native-slider"
          value={value}
          minimumValue={min}
          maximumValue={max}
          step={step}
          onValueChange={onChange}
          onSlidingStart={onSlidingStart}
          onSlidingComplete={onSlidingComplete}
          tapToSeek
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.outline}
          thumbTintColor={colors.primary}
          style={styles.slider}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ slider: { minHeight: 48 } });
