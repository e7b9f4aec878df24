import { useEffect } from "react";

import useStreetContext from "~/hooks/useStreetContext";
import { truncatePlaceName } from "~/lib/places/placeName";

/**
 * Names a new place after its search result, or else after the street or
 * locality at `position`, until the user types a name.
 */
export default function useNameSuggestion({
  form: { getFieldState, resetField },
  isEnabled,
  position,
  searchResult,
}) {
  const resultName =
    searchResult?.kind === "coordinates" ? undefined : searchResult?.name;
  const { data: context, isLoading } = useStreetContext(
    isEnabled && !resultName ? position : null,
  );
  const suggestion = resultName ?? context?.street ?? context?.locality ?? "";

  useEffect(() => {
    if (!isEnabled || isLoading || getFieldState("name").isDirty) return;
    // As the default value, a suggestion is not a change to ask about on close.
    resetField("name", { defaultValue: truncatePlaceName(suggestion) });
  }, [isEnabled, isLoading, suggestion, getFieldState, resetField]);
}
