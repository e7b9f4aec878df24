// Paper's Babel plugin does not rewrite `export … from`, which would load a
// second copy of Paper with its own theme context.
import { useTheme } from "react-native-paper";

export { useTheme };
export { default as defineStyles } from "./defineStyles";
export { DARK_THEME, LIGHT_THEME, NIGHT_THEME } from "./themes";
export { FONT_FAMILIES } from "./typography";
