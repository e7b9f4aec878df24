import { StyleSheet } from "react-native";

import SwitchIndicator from "~/components/SwitchIndicator";
import Touchable from "~/components/Touchable";
import useAlertFixes from "~/hooks/useAlertFixes";
import { t } from "~/i18n";
import { updatePlace } from "~/stores/places";

/** Over the tier's limit it shows as off, and leaves the stored `alertsOn` alone. */
export default function AlertSwitch({ place, blocker }) {
  const { openUpgrade } = useAlertFixes();
  const isOverLimit = blocker?.reason === "overLimit";
  const isOn = place.alertsOn && !isOverLimit;

  function handlePress() {
    if (isOverLimit) openUpgrade();
    else updatePlace(place.id, { alertsOn: !isOn });
  }

  return (
    <Touchable
      role="switch"
      aria-label={t("places.row.switchLabel", { name: place.name })}
      aria-checked={isOn}
      accessibilityHint={
        blocker ? t(`places.blockers.${blocker.reason}`) : undefined
      }
      onPress={handlePress}
      style={[styles.switch, isOn && blocker && styles.blocked]}
    >
      <SwitchIndicator isOn={isOn} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  switch: { justifyContent: "center" },
  blocked: { opacity: 0.5 },
});
