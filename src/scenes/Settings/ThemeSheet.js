import DividedList from "~/components/DividedList";
import RadioRow from "~/components/RadioRow";
import Sheet from "~/components/Sheet";
import { t } from "~/i18n";
import { updateSettings, useSettingsStore } from "~/stores/settings";

const THEME_ICONS = {
  system: "cellphone",
  light: "white-balance-sunny",
  dark: "weather-night",
};

export default function ThemeSheet({ onClose }) {
  const selectedTheme = useSettingsStore((state) => state.theme);
  const title = t("settings.display.theme");

  return (
    <Sheet title={title} onClose={onClose}>
      <DividedList role="radiogroup" aria-label={title}>
        {Object.entries(THEME_ICONS).map(([theme, icon]) => (
          <RadioRow
            key={theme}
            icon={icon}
            title={t(`settings.display.themes.${theme}`)}
            isSelected={theme === selectedTheme}
            onPress={() => updateSettings({ theme })}
          />
        ))}
      </DividedList>
    </Sheet>
  );
}
