import AsyncStorage from "@react-native-async-storage/async-storage";

import { hydrateStores, PERSISTED_STORES } from "~/stores/persistedStores";

// What release 1.0.0 writes. Never edit it: a later format adds its own file.
import STORED_DATA_V1 from "./storedData.v1.json";

const STORES = PERSISTED_STORES.map((store) => [
  store.persist.getOptions().name,
  store,
]);

it.each(STORES)(
  "opens the %s entry of release 1.0.0 whole",
  async (name, store) => {
    await AsyncStorage.setItem(name, JSON.stringify(STORED_DATA_V1[name]));

    await hydrateStores();

    expect(store.getState()).toMatchObject(STORED_DATA_V1[name].state);
  },
);
