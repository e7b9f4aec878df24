const stores = [];

export function registerStore(store) {
  stores.push(store);
  return store;
}

/** Returns every zustand store, of the app and the fakes, to its first state. */
export function resetAllStores() {
  for (const store of stores) store.setState(store.getInitialState(), true);
}

export function rehydrateAllStores() {
  return Promise.all(stores.map((store) => store.persist?.rehydrate()));
}
