import { isSameDay } from "date-fns/isSameDay";
import { parseISO } from "date-fns/parseISO";
import { View } from "react-native";

import Text from "~/components/Text";
import Touchable from "~/components/Touchable";
import { t } from "~/i18n";
import { defineStyles } from "~/theme";

import Bar from "./Bar";
import describeDay from "./describeDay";

// A column is too narrow for large text. The headline repeats it at full size.
function ColumnLabel({ isEmphasized, children }) {
  return (
    <Text
      variant="labelSmall"
      color={isEmphasized ? "onSurface" : "onSurfaceVariant"}
      isCentered
      numberOfLines={1}
      adjustsFontSizeToFit
    >
      {children}
    </Text>
  );
}

/** One day of the chart. A day with strikes is a button. */
export default function DayColumn({
  day,
  barHeightDp,
  isCurrent,
  isSelected,
  nowMs,
  onPress,
}) {
  const styles = useStyles();
  const { countText, weekdayText, spokenText } = describeDay(day, nowMs);
  const isToday = isSameDay(parseISO(day.date), nowMs);
  const barColor = isToday ? "chartBarToday" : "chartBar";

  if (day.strikeCount === 0) {
    return (
      <View accessible role="img" aria-label={spokenText} style={styles.column}>
        <ColumnLabel>{countText}</ColumnLabel>
        <View
          style={[styles.mark, day.isExact ? styles.zero : styles.unknown]}
        />
        <ColumnLabel isEmphasized={isToday}>{weekdayText}</ColumnLabel>
      </View>
    );
  }

  return (
    <Touchable
      aria-label={spokenText}
      aria-selected={isSelected}
      accessibilityHint={t(
        isSelected ? "history.chart.deselectHint" : "history.chart.selectHint",
      )}
      onPress={onPress}
      style={[styles.column, isSelected && styles.selectedColumn]}
    >
      <ColumnLabel isEmphasized={isCurrent}>{countText}</ColumnLabel>
      <View style={styles.mark}>
        <Bar heightDp={barHeightDp} color={isCurrent ? barColor : "outline"} />
      </View>
      <ColumnLabel isEmphasized={isToday || isSelected}>
        {weekdayText}
      </ColumnLabel>
    </Touchable>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  column: {
    flex: 1,
    justifyContent: "flex-end",
    minWidth: 0,
    paddingVertical: 6,
    borderRadius: 12,
  },
  selectedColumn: { backgroundColor: colors.primaryContainer },
  mark: { marginHorizontal: 5, marginTop: 4, marginBottom: 6 },
  zero: { height: 3, borderRadius: 2, backgroundColor: colors.outlineVariant },
  unknown: {
    height: 28,
    borderRadius: 7,
    borderWidth: 1.5,
    borderStyle: "dashed",
    borderColor: colors.outline,
  },
}));
