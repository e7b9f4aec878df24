import { View } from "react-native";

import { t } from "~/i18n";
import { defineStyles } from "~/theme";

import Icon from "./Icon";
import Text from "./Text";

export default function Disclaimer() {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <Icon name="alert-outline" size={20} color="warning" />
      <Text color="warning" style={styles.text}>
        <Text variant="labelLarge" color="warning">
          {t("common.disclaimer.title")}
        </Text>{" "}
        {t("common.disclaimer.body")}
      </Text>
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  container: {
    flexDirection: "row",
    gap: 10,
    padding: 14,
    borderRadius: 14,
    backgroundColor: colors.warningContainer,
  },
  text: { flex: 1 },
}));
