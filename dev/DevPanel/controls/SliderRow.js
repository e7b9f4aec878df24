import { StyleSheet, View } from "react-native";

import Slider from "~/components/Slider";
import Text from "~/components/Text";

/** Takes the props of `Slider`. `suffix` follows the displayed value. */
export default function SliderRow({ title, suffix = "", ...props }) {
  const valueText = `${props.value}${suffix}`;

  return (
    <View>
      <View style={styles.header}>
        <Text variant="titleSmall">{title}</Text>
        <Text variant="titleSmall" color="primary" isTabular>
          {valueText}
        </Text>
      </View>
      <Slider label={title} valueText={valueText} step={1} {...props} />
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
