export { useTheme } from "react-native-paper";

export { default as defineStyles } from "./defineStyles";
export { DARK_THEME, LIGHT_THEME, NIGHT_THEME } from "./themes";
export { FONT_FAMILIES } from "./typography";
