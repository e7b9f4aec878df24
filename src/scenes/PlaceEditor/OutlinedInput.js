import { TextInput } from "react-native-paper";

import { useTheme } from "~/theme";

export default function OutlinedInput({ borderRadius, ...props }) {
  const { colors, dark } = useTheme();
  return (
    <TextInput
      mode="outlined"
      keyboardAppearance={dark ? "dark" : "light"}
      maxFontSizeMultiplier={2}
      outlineStyle={{ borderRadius }}
      style={{ backgroundColor: colors.surface }}
      {...props}
    />
  );
}
