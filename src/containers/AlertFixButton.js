import { StyleSheet } from "react-native";

import Button from "~/components/Button";
import useAlertFixes from "~/hooks/useAlertFixes";
import { t } from "~/i18n";

/** Applies the `fix` of an AlertBlocker. `hint` names the problem that it fixes. */
export default function AlertFixButton({ fix, place, hint }) {
  const fixes = useAlertFixes();
  return (
    <Button
      mode="tonal"
      label={t(`places.fixes.${fix}`)}
      accessibilityHint={hint}
      onPress={() => fixes[fix](place)}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { minWidth: 80, minHeight: 48, paddingHorizontal: 14 },
});
