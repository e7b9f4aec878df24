import { StyleSheet, View } from "react-native";

import Caption from "~/components/Caption";
import Card from "~/components/Card";
import Figure from "~/components/Figure";
import SectionLabel from "~/components/SectionLabel";
import SegmentedControl from "~/components/SegmentedControl";
import Slider from "~/components/Slider";
import { t } from "~/i18n";
import { formatRadius } from "~/i18n/formatNumbers";
import { convertRadius, RADIUS_RANGES } from "~/lib/units/radius";

const THUNDER_RANGE = { radiusValue: 10, unit: "mi" };
const UNIT_OPTIONS = Object.keys(RADIUS_RANGES).map((unit) => ({
  value: unit,
  label: t(`common.unit.${unit}`),
}));

export default function RadiusField({ field: { value: radius, onChange } }) {
  const { radiusValue, unit } = radius;
  const { min, max } = RADIUS_RANGES[unit];

  return (
    <View style={styles.field}>
      <SectionLabel>{t("placeEditor.radius.label")}</SectionLabel>
      <Card>
        <View style={styles.row}>
          <Figure value={radiusValue} suffix={t(`common.unit.${unit}`)} />
          <SegmentedControl
            label={t("placeEditor.radius.unit")}
            options={UNIT_OPTIONS}
            value={unit}
            onChange={(newUnit) => onChange(convertRadius(radius, newUnit))}
          />
        </View>
        {/* Without the key, the new value can be clamped to the previous range. */}
        <Slider
          key={unit}
          label={t("placeEditor.radius.label")}
          valueText={t(`common.spokenDistance.${unit}`, { value: radiusValue })}
          min={min}
          max={max}
          step={1}
          value={radiusValue}
          onChange={(newValue) => onChange({ radiusValue: newValue, unit })}
        />
        <View aria-hidden style={styles.row}>
          <Caption>{formatRadius({ radiusValue: min, unit })}</Caption>
          <Caption>{formatRadius({ radiusValue: max, unit })}</Caption>
        </View>
        <Caption style={styles.advice}>
          {t("placeEditor.radius.advice", {
            distance: formatRadius(convertRadius(THUNDER_RANGE, unit)),
          })}
        </Caption>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 8 },
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
  },
  advice: { marginTop: 8 },
});
