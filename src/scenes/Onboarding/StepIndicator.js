import { View } from "react-native";

import { t } from "~/i18n";
import { defineStyles } from "~/theme";

import STEPS from "./steps";

export default function StepIndicator({ stepIndex }) {
  const styles = useStyles();
  const label = t("onboarding.progress", {
    step: stepIndex + 1,
    total: STEPS.length,
  });

  return (
    <View accessible role="img" aria-label={label} style={styles.row}>
      {STEPS.map(({ name }, index) => (
        <View
          key={name}
          style={[styles.dot, index === stepIndex && styles.activeDot]}
        />
      ))}
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  row: { flexDirection: "row", alignSelf: "center", gap: 6, marginBottom: 12 },
  dot: {
    width: 7,
    height: 7,
    borderRadius: 4,
    backgroundColor: colors.outline,
  },
  activeDot: { width: 22, backgroundColor: colors.primary },
}));
