import { StyleSheet, View } from "react-native";

import Caption from "./Caption";
import IconTile from "./IconTile";
import Text from "./Text";

export default function FeatureRow({ icon, title, body }) {
  return (
    <View accessible style={styles.row}>
      <IconTile icon={icon} />
      <View style={styles.text}>
        <Text variant="titleSmall">{title}</Text>
        <Caption>{body}</Caption>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 12 },
  text: { flex: 1 },
});
