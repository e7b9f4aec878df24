import { View } from "react-native";

import Icon from "~/components/Icon";
import Text from "~/components/Text";
import Touchable from "~/components/Touchable";
import { t } from "~/i18n";
import { defineStyles } from "~/theme";

const TAB_ICONS = {
  Map: "map",
  History: "chart-bar",
  Places: "map-marker-radius",
  Settings: "cog",
};

export default function TabBar({ state, navigation, insets }) {
  const styles = useStyles();
  const activeName = state.routes[state.index].name;
  if (!(activeName in TAB_ICONS)) return null;

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {Object.entries(TAB_ICONS).map(([name, icon]) => {
        const isActive = name === activeName;
        const color = isActive ? "primary" : "onSurfaceVariant";
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isActive}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View style={[styles.pill, isActive && styles.activePill]}>
              <Icon name={icon} color={color} />
            </View>
            <Text
              variant="labelSmall"
              color={color}
              maxFontSizeMultiplier={1.5}
            >
              {t(`common.tabs.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  bar: {
    flexDirection: "row",
    borderTopWidth: 1,
    borderTopColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  tab: {
    flex: 1,
    alignItems: "center",
    gap: 2,
    paddingTop: 8,
    paddingBottom: 6,
  },
  pill: {
    width: 60,
    height: 30,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 15,
    backgroundColor: colors.surface,
  },
  activePill: { backgroundColor: colors.primaryContainer },
}));
