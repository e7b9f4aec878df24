import AsyncStorage from "@react-native-async-storage/async-storage";
import { createJSONStorage } from "zustand/middleware";

/**
 * Shared by every persisted store, each of which adds its `name` and `version`.
 * `hydrateStores` reads them all before the first screen.
 */
export default {
  storage: createJSONStorage(() => AsyncStorage),
  skipHydration: true,
};
