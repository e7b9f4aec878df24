import { Platform, View } from "react-native";

import Section from "~/components/Section";
import Text from "~/components/Text";
import { t } from "~/i18n";
import { defineStyles } from "~/theme";

export default function Instructions() {
  const styles = useStyles();
  const platform = Platform.OS === "android" ? "android" : "ios";
  const steps = t(`widgets.scene.howTo.${platform}`, { returnObjects: true });

  return (
    <Section title={t("widgets.scene.howTo.title")}>
      {steps.map((step, index) => (
        <View key={step} accessible style={styles.step}>
          <View style={styles.number}>
            <Text variant="labelMedium" color="primary" isCentered>
              {index + 1}
            </Text>
          </View>
          <Text style={styles.text}>{step}</Text>
        </View>
      ))}
    </Section>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  step: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingVertical: 12,
  },
  number: {
    minWidth: 28,
    padding: 5,
    borderRadius: 14,
    backgroundColor: colors.primaryContainer,
  },
  text: { flex: 1 },
}));
