import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";

import { useTheme } from "~/theme";

/** A decorative icon. `color` names a theme colour. */
export default function Icon({
  name,
  size = 24,
  color = "onSurfaceVariant",
  style,
}) {
  const { colors } = useTheme();
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={style}
    />
  );
}
