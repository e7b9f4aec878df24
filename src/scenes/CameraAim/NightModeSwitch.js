import { View } from "react-native";

import Icon from "~/components/Icon";
import Text from "~/components/Text";
import Touchable from "~/components/Touchable";
import { t } from "~/i18n";
import { defineStyles } from "~/theme";

export default function NightModeSwitch({ isOn, onChange }) {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={t("cameraAim.night.label")}
      aria-checked={isOn}
      accessibilityHint={t("cameraAim.night.hint")}
      onPress={() => onChange(!isOn)}
      style={styles.target}
    >
      <View style={[styles.pill, isOn && styles.pillOn]}>
        <Icon name="weather-night" size={18} color="primary" />
        <Text variant="labelLarge" color="primary">
          {t("cameraAim.night.label")}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  target: { justifyContent: "center" },
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: 30,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  pillOn: {
    borderColor: colors.primaryContainer,
    backgroundColor: colors.primaryContainer,
  },
}));
