import { View } from "react-native";

import Icon from "~/components/Icon";
import Text from "~/components/Text";
import Touchable from "~/components/Touchable";
import { t } from "~/i18n";
import { countActiveFilters } from "~/lib/strikes/filters";
import { useFiltersStore } from "~/stores/filters";
import { defineStyles } from "~/theme";

import Pill from "./Pill";

function ToolbarButton({ name, icon, badgeCount = 0, onOpenSheet }) {
  const styles = useStyles();
  const label = t(`map.toolbar.${name}.label`);
  const hasBadge = badgeCount > 0;

  return (
    <Touchable
      aria-label={
        hasBadge ? t("map.toolbar.active", { label, count: badgeCount }) : label
      }
      accessibilityHint={t(`map.toolbar.${name}.hint`)}
      onPress={() => onOpenSheet(name)}
      style={styles.button}
    >
      {hasBadge ? (
        <View style={styles.badge}>
          <Text variant="labelSmall" color="onPrimary">
            {badgeCount}
          </Text>
        </View>
      ) : (
        <Icon name={icon} size={20} color="primary" />
      )}
      <Text
        variant="labelMedium"
        maxFontSizeMultiplier={1.5}
        color={hasBadge ? "primary" : "onSurface"}
      >
        {label}
      </Text>
    </Touchable>
  );
}

export default function Toolbar({ onOpenSheet }) {
  const styles = useStyles();
  const filterCount = useFiltersStore(countActiveFilters);

  return (
    <Pill style={styles.toolbar}>
      <ToolbarButton
        name="filters"
        icon="tune-variant"
        badgeCount={filterCount}
        onOpenSheet={onOpenSheet}
      />
      <ToolbarButton name="find" icon="magnify" onOpenSheet={onOpenSheet} />
      <ToolbarButton
        name="layers"
        icon="layers-outline"
        onOpenSheet={onOpenSheet}
      />
      <ToolbarButton
        name="key"
        icon="information-outline"
        onOpenSheet={onOpenSheet}
      />
    </Pill>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  toolbar: { flexWrap: "wrap", paddingHorizontal: 6 },
  button: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 4,
    paddingHorizontal: 4,
  },
  badge: {
    minWidth: 20,
    minHeight: 20,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 10,
    backgroundColor: colors.primary,
  },
}));
