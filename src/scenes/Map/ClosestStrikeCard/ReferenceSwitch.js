import { StyleSheet } from "react-native";

import Icon from "~/components/Icon";
import Text from "~/components/Text";
import Touchable from "~/components/Touchable";
import { t } from "~/i18n";

export default function ReferenceSwitch({ prefix, place, onPress }) {
  return (
    <Touchable
      accessibilityHint={t("map.card.referenceHint")}
      onPress={onPress}
      style={styles.button}
    >
      <Text
        variant="labelMedium"
        color="onSurfaceVariant"
        numberOfLines={2}
        style={styles.label}
      >
        {prefix}{" "}
        <Text variant="labelMedium" color="primary">
          {place.name}
        </Text>
      </Text>
      <Icon name="chevron-down" size={16} color="primary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The padding gives a 48 dp target, and the margin takes that space back.
  button: {
    zIndex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 2,
    paddingTop: 12,
    paddingBottom: 18,
    marginTop: -12,
    marginBottom: -18,
  },
  label: { flexShrink: 1 },
});
