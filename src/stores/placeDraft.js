import { create } from "zustand";

/** The `placeId` and `values` of an editor that was interrupted. */
export const usePlaceDraftStore = create(() => ({ draft: null }));

export function setPlaceDraft(draft) {
  usePlaceDraftStore.setState({ draft });
}
