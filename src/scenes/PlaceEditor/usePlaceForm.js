import { useController, useForm } from "react-hook-form";

import { t } from "~/i18n";
import { MAX_NAME_LENGTH, parsePlaceName } from "~/lib/places/placeName";
import { DEFAULT_RADIUS_VALUES } from "~/lib/units/radius";
import { useSettingsStore } from "~/stores/settings";

function getNewValues(position = null) {
  const { unit } = useSettingsStore.getState();
  const radius = { radiusValue: DEFAULT_RADIUS_VALUES[unit], unit };
  return { position, name: "", radius };
}

function getStoredValues({ lat, lon, name, radiusValue, unit }) {
  const position = lat === null ? null : { lat, lon };
  return { position, name, radius: { radiusValue, unit } };
}

function validateName(text) {
  const { error } = parsePlaceName(text);
  if (!error) return true;
  return t(`placeEditor.name.${error}`, { maxLength: MAX_NAME_LENGTH });
}

/** Returns the form and its fields for `place`, or for a new place without it. */
export default function usePlaceForm(place, initialPosition) {
  const form = useForm({
    mode: "onChange",
    defaultValues: place
      ? getStoredValues(place)
      : getNewValues(initialPosition),
  });
  const { control } = form;

  const { field: position } = useController({
    control,
    name: "position",
    // My Location's radius can be edited before its first fix.
    rules: { required: !place && t("placeEditor.map.required") },
  });
  const { field: name } = useController({
    control,
    name: "name",
    rules: { validate: validateName },
  });
  const { field: radius } = useController({ control, name: "radius" });

  return { form, position, name, radius };
}
