import { StyleSheet, View } from "react-native";

import Button from "./Button";
import IconTile from "./IconTile";
import Text from "./Text";

/** An empty or failed state. `action` holds the props of its `Button`. */
export default function EmptyState({ icon, title, body, action }) {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} />
      <Text variant="titleMedium" isCentered>
        {title}
      </Text>
      {body && (
        <Text color="onSurfaceVariant" isCentered>
          {body}
        </Text>
      )}
      {action && <Button mode="tonal" style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: "center", gap: 8, padding: 16 },
  action: { marginTop: 8, paddingHorizontal: 28 },
});
