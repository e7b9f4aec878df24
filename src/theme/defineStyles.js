import { StyleSheet } from "react-native";
import { useTheme } from "react-native-paper";

/** Returns a hook that gives `getStyles(theme)`, computed once per theme. */
export default function defineStyles(getStyles) {
  const stylesByTheme = new WeakMap();

  return function useStyles() {
    const theme = useTheme();
    if (!stylesByTheme.has(theme)) {
      stylesByTheme.set(theme, StyleSheet.create(getStyles(theme)));
    }
    return stylesByTheme.get(theme);
  };
}
