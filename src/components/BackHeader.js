import { StyleSheet, View } from "react-native";

import { t } from "~/i18n";

import IconButton from "./IconButton";
import Text from "./Text";

/** The header of a screen above the tabs. `isModal` shows a cross, not an arrow. */
export default function BackHeader({
  title,
  isModal = false,
  onBack,
  trailing,
}) {
  return (
    <View style={styles.header}>
      <IconButton
        icon={isModal ? "close" : "arrow-left"}
        label={t(isModal ? "common.close" : "common.back")}
        onPress={onBack}
      />
      {title && (
        <Text role="heading" variant="headlineSmall" style={styles.title}>
          {title}
        </Text>
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: 4,
    paddingRight: 16,
    paddingVertical: 4,
  },
  title: { flex: 1 },
});
