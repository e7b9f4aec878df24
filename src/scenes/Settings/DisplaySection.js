import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useState } from "react";

import Section from "~/components/Section";
import StrikeKeySheet from "~/components/StrikeKeySheet";
import useTierLimits from "~/hooks/useTierLimits";
import { t } from "~/i18n";
import { useSettingsStore } from "~/stores/settings";

import LinkRow from "./LinkRow";
import ProRow from "./ProRow";
import ThemeSheet from "./ThemeSheet";
import UnitRow from "./UnitRow";

const SHEETS = { theme: ThemeSheet, key: StrikeKeySheet };

export default function DisplaySection() {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const theme = useSettingsStore((state) => state.theme);
  const { hasWidgets } = useTierLimits();
  const [sheetName, setSheetName] = useState(null);
  const OpenSheet = SHEETS[sheetName];
  const WidgetsRow = hasWidgets ? LinkRow : ProRow;

  return (
    <>
      <Section title={t("settings.display.title")}>
        <UnitRow />
        <LinkRow
          icon="theme-light-dark"
          title={t("settings.display.theme")}
          value={t(`settings.display.themes.${theme}`)}
          onPress={() => setSheetName("theme")}
        />
        <LinkRow
          icon="information-outline"
          title={t("common.key.title")}
          onPress={() => setSheetName("key")}
        />
        <WidgetsRow
          icon="widgets-outline"
          title={t("settings.display.widgets")}
          onPress={() => navigation.navigate("Widgets")}
        />
      </Section>
      {isFocused && OpenSheet && (
        <OpenSheet onClose={() => setSheetName(null)} />
      )}
    </>
  );
}
