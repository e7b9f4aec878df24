import { useDataSourcesStore } from "./dataSources";
import { applyCachedEntitlement, useEntitlementStore } from "./entitlement";
import { useFiltersStore } from "./filters";
import { useMapStore } from "./map";
import { usePhoneStore } from "./phone";
import { usePlacesStore } from "./places";
import { useProximityStore } from "./proximity";
import { useSettingsStore } from "./settings";
import { useStrikesStore } from "./strikes";
import { useUsageStore } from "./usage";

export const PERSISTED_STORES = [
  useDataSourcesStore,
  useEntitlementStore,
  useFiltersStore,
  useMapStore,
  usePhoneStore,
  usePlacesStore,
  useProximityStore,
  useSettingsStore,
  useStrikesStore,
  useUsageStore,
];

/** Resolves to false if the user's places or settings could not be read. */
export async function hydrateStores() {
  await Promise.all(PERSISTED_STORES.map((store) => store.persist.rehydrate()));
  applyCachedEntitlement();
  return [usePlacesStore, useSettingsStore].every((store) =>
    store.persist.hasHydrated(),
  );
}

/** Returns every persisted store, and its stored copy, to its first state. */
export function resetStores() {
  for (const store of PERSISTED_STORES) {
    store.setState(store.getInitialState(), true);
  }
}
