import { useState } from "react";
import { StyleSheet, View } from "react-native";

import Button from "~/components/Button";
import Caption from "~/components/Caption";
import SectionLabel from "~/components/SectionLabel";
import SegmentedControl from "~/components/SegmentedControl";
import Sheet from "~/components/Sheet";
import Slider from "~/components/Slider";
import Text from "~/components/Text";
import { t } from "~/i18n";
import { formatCount, formatCurrent } from "~/i18n/formatNumbers";
import { DEFAULT_FILTERS } from "~/lib/strikes/filters";
import { updateFilters, useFiltersStore } from "~/stores/filters";
import trackEvent from "~/stores/trackEvent";

const MAX_STRENGTH_KA = 300;

function changeFilters(changes) {
  updateFilters(changes);
  trackEvent("filtersChanged");
}

function ChoiceFilter({ name, values }) {
  const selectedValue = useFiltersStore((state) => state[name]);
  const label = t(`map.filters.${name}.label`);
  const options = values.map((value) => ({
    value,
    label: t(`map.filters.${name}.${value}`),
  }));

  return (
    <View style={styles.filter}>
      <SectionLabel>{label}</SectionLabel>
      <SegmentedControl
        label={label}
        options={options}
        value={selectedValue}
        onChange={(value) => changeFilters({ [name]: value })}
      />
    </View>
  );
}

/** Applies its value on release, so that a drag rebuilds the markers once. */
function StrengthFilter() {
  const minKA = useFiltersStore((state) => state.minKA);
  const [draggedKA, setDraggedKA] = useState(null);
  const valueText = formatCurrent(draggedKA ?? minKA);

  function handleRelease(value) {
    changeFilters({ minKA: value });
    setDraggedKA(null);
  }

  return (
    <View style={styles.strength}>
      <View style={styles.strengthHeader}>
        <SectionLabel>{t("map.filters.minKA")}</SectionLabel>
        <Text variant="labelMedium" isTabular>
          {valueText}
        </Text>
      </View>
      <Slider
        label={t("map.filters.minKA")}
        valueText={valueText}
        value={minKA}
        min={0}
        max={MAX_STRENGTH_KA}
        step={5}
        onChange={setDraggedKA}
        onSlidingComplete={handleRelease}
      />
    </View>
  );
}

function describeResult({ all, matching, sampledCount, status }) {
  const shown = formatCount(matching.length);
  const total = formatCount(sampledCount ?? all.length);
  if (status !== "live") return t("map.filters.notLive");
  return t(
    sampledCount === null ? "map.filters.result" : "map.filters.sampled",
    { shown, total },
  );
}

export default function FiltersSheet({ strikesInView, onClose }) {
  const resetButton = (
    <Button
      mode="text"
      label={t("map.filters.reset")}
      onPress={() => changeFilters(DEFAULT_FILTERS)}
    />
  );

  return (
    <Sheet
      title={t("map.toolbar.filters.label")}
      trailing={resetButton}
      onClose={onClose}
    >
      <ChoiceFilter name="typeMode" values={["all", "ground", "cloud"]} />
      <ChoiceFilter name="polarity" values={["all", "pos", "neg"]} />
      <StrengthFilter />
      <ChoiceFilter name="style" values={["normal", "dot"]} />
      <ChoiceFilter name="windowMin" values={[15, 30, 60]} />
      <Caption isCentered>
        <Text variant="labelMedium">{describeResult(strikesInView)}</Text>{" "}
        {t("map.filters.note")}
      </Caption>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  filter: { gap: 6 },
  strength: { marginBottom: -12 },
  strengthHeader: { flexDirection: "row", justifyContent: "space-between" },
});
