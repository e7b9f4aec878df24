import { useNavigation } from "@react-navigation/native";

import SwitchRow from "~/components/SwitchRow";
import useTierLimits from "~/hooks/useTierLimits";
import { t } from "~/i18n";
import { updateSettings, useSettingsStore } from "~/stores/settings";

import ProRow from "./ProRow";

export default function AllClearRow() {
  const navigation = useNavigation();
  const { hasAllClear } = useTierLimits();
  const isOn = useSettingsStore((state) => state.allClearOn);
  const rowProps = {
    icon: "bell-check-outline",
    title: t("settings.alerts.allClear"),
    description: t("settings.alerts.allClearDescription"),
  };

  return hasAllClear ? (
    <SwitchRow
      {...rowProps}
      isOn={isOn}
      onChange={(allClearOn) => updateSettings({ allClearOn })}
    />
  ) : (
    <ProRow
      {...rowProps}
      onPress={() => navigation.navigate("Upgrade", { reason: "allClear" })}
    />
  );
}
