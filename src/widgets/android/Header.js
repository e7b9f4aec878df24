import { FlexWidget } from "react-native-android-widget";

import Icon from "./Icon";
import Label from "./Label";

export default function Header({ view, size, colors }) {
  return (
    <FlexWidget style={styles.header}>
      <Icon name={view.icon} sizeDp={14} color={colors[view.accentColor]} />
      <FlexWidget style={styles.title}>
        <Label
          text={view.title}
          color={colors.onSurface}
          fontSize={14}
          fontWeight="bold"
        />
      </FlexWidget>
      {size === "medium" && view.badge && (
        <Label
          text={view.badge}
          color={colors.warning}
          fontWeight="500"
          style={{ ...styles.badge, backgroundColor: colors.warningContainer }}
        />
      )}
    </FlexWidget>
  );
}

const styles = {
  header: { width: "match_parent", flexDirection: "row", alignItems: "center" },
  title: { flex: 1, width: 0, marginHorizontal: 4 },
  badge: { paddingHorizontal: 10, paddingVertical: 3, borderRadius: 12 },
};
