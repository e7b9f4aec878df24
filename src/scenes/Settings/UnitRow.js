import ListRow from "~/components/ListRow";
import SegmentedControl from "~/components/SegmentedControl";
import { t } from "~/i18n";
import { RADIUS_RANGES } from "~/lib/units/radius";
import { convertPlacesToUnit } from "~/stores/places";
import { updateSettings, useSettingsStore } from "~/stores/settings";

const UNIT_OPTIONS = Object.keys(RADIUS_RANGES).map((unit) => ({
  value: unit,
  label: t(`settings.display.units.${unit}`),
}));

function changeUnit(unit) {
  updateSettings({ unit });
  convertPlacesToUnit(unit);
}

export default function UnitRow() {
  const unit = useSettingsStore((state) => state.unit);
  const title = t("settings.display.unit");
  const control = (
    <SegmentedControl
      label={title}
      options={UNIT_OPTIONS}
      value={unit}
      onChange={changeUnit}
    />
  );
  return <ListRow icon="ruler" title={title} trailing={control} />;
}
