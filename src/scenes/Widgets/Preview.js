import { View } from "react-native";

import Card from "~/components/Card";
import DirectionDial from "~/components/DirectionDial";
import Icon from "~/components/Icon";
import { t } from "~/i18n";
import { defineStyles } from "~/theme";

import PreviewSummary from "./PreviewSummary";
import PreviewText from "./PreviewText";

const ICONS = {
  bolt: "lightning-bolt",
  radar: "radar",
  alert: "alert-circle-outline",
};

/** @param {{view: import("~/widgets/types").WidgetView, size: "small" | "medium", phoneTimeMs: number}} props */
export default function Preview({ view, size, phoneTimeMs }) {
  const styles = useStyles();
  const isMedium = size === "medium";

  return (
    <Card
      accessible
      role="img"
      aria-label={t(`widgets.scene.preview.${size}`, {
        summary: view.spokenText,
      })}
      style={[styles.widget, !isMedium && styles.small]}
    >
      <View style={styles.header}>
        <Icon name={ICONS[view.icon]} size={15} color={view.accentColor} />
        <PreviewText
          variant="labelLarge"
          color="onSurface"
          numberOfLines={1}
          style={styles.fill}
        >
          {view.title}
        </PreviewText>
        {isMedium && view.badge && (
          <View style={styles.badge}>
            <PreviewText variant="labelSmall" color="warning">
              {view.badge}
            </PreviewText>
          </View>
        )}
      </View>
      <View style={styles.body}>
        <View style={styles.fill}>
          <PreviewSummary view={view} size={size} phoneTimeMs={phoneTimeMs} />
        </View>
        {isMedium && view.strike && (
          <DirectionDial
            bearingDeg={view.strike.bearingDeg}
            color={view.accentColor}
          />
        )}
      </View>
      {view.footer && (
        <PreviewText style={styles.footer}>{view.footer}</PreviewText>
      )}
    </Card>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  widget: { minHeight: 158, paddingHorizontal: 13, paddingVertical: 12 },
  small: { width: 158 },
  fill: { flex: 1 },
  header: { flexDirection: "row", alignItems: "center", gap: 4, minHeight: 24 },
  badge: {
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: 12,
    backgroundColor: colors.warningContainer,
  },
  body: { flexGrow: 1, flexDirection: "row", alignItems: "center" },
  footer: { fontSize: 11 },
}));
