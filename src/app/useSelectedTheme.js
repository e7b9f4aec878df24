import { useColorScheme } from "react-native";

import { useSettingsStore } from "~/stores/settings";
import { DARK_THEME, LIGHT_THEME } from "~/theme";

export default function useSelectedTheme() {
  const systemScheme = useColorScheme();
  const setting = useSettingsStore((state) => state.theme);
  const scheme = setting === "system" ? systemScheme : setting;
  return scheme === "light" ? LIGHT_THEME : DARK_THEME;
}
