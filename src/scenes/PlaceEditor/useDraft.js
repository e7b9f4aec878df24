import { useEffect, useRef } from "react";
import useLatestCallback from "use-latest-callback";

import { setPlaceDraft, usePlaceDraftStore } from "~/stores/placeDraft";

/**
 * A notification tap unmounts the editor with no question asked, so its changes
 * are restored at the next opening. The returned function prevents that.
 */
export default function useDraft(form, placeId, initialPosition) {
  const { getValues, setValue } = form;
  const { isDirty } = form.formState;
  const isDiscardedRef = useRef(false);

  const saveDraft = useLatestCallback(() => {
    const hasChanges = isDirty && !isDiscardedRef.current;
    setPlaceDraft(hasChanges ? { placeId, values: getValues() } : null);
  });

  useEffect(() => {
    const { draft } = usePlaceDraftStore.getState();
    // A long press on the map starts a different place.
    if (draft && draft.placeId === placeId && !initialPosition) {
      for (const [name, value] of Object.entries(draft.values)) {
        setValue(name, value, { shouldDirty: true });
      }
    }
    return saveDraft;
  }, [placeId, initialPosition, setValue, saveDraft]);

  return function discardDraft() {
    isDiscardedRef.current = true;
  };
}
