import { View } from "react-native";

import Button from "~/components/Button";
import Caption from "~/components/Caption";
import IconButton from "~/components/IconButton";
import Text from "~/components/Text";
import useIsNarrow from "~/components/useIsNarrow";
import { t } from "~/i18n";
import { formatStormSize } from "~/i18n/formatStorms";
import { defineStyles } from "~/theme";

const MAX_BAR_WIDTH_DP = 168;

/**
 * A major storm has a bar of `relativeSize` (0 to 1). A minor storm has a
 * lower row and a less prominent button.
 */
export default function StormRow({
  storm,
  period,
  isMinor,
  relativeSize,
  accessKind,
  onReplay,
}) {
  const styles = useStyles();
  const hasButtonLabel = !useIsNarrow() && !isMinor;
  const buttonProps = {
    icon: accessKind === "spent" ? "lock-outline" : "play",
    "aria-label": t("history.storms.replayLabel", { period }),
    accessibilityHint: t(`history.storms.replayHint.${accessKind}`),
    onPress: onReplay,
  };

  return (
    <View style={[styles.row, isMinor && styles.minorRow]}>
      <View accessible style={styles.text}>
        <Text variant={isMinor ? "labelMedium" : "titleSmall"}>{period}</Text>
        <Caption>{formatStormSize(storm)}</Caption>
        {!isMinor && (
          <View
            style={[styles.sizeBar, { width: relativeSize * MAX_BAR_WIDTH_DP }]}
          />
        )}
      </View>
      {hasButtonLabel ? (
        <Button
          mode="tonal"
          label={t("history.storms.replay")}
          style={styles.labeledButton}
          {...buttonProps}
        />
      ) : (
        <IconButton
          color="primary"
          size={22}
          style={!isMinor && styles.tonalButton}
          {...buttonProps}
        />
      )}
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingVertical: 10,
  },
  minorRow: { paddingVertical: 4 },
  text: { flex: 1 },
  sizeBar: {
    minWidth: 4,
    height: 4,
    marginTop: 5,
    marginBottom: 2,
    borderRadius: 2,
    backgroundColor: colors.chartBar,
  },
  labeledButton: { gap: 4, minHeight: 48, paddingLeft: 12 },
  tonalButton: { backgroundColor: colors.primaryContainer },
}));
