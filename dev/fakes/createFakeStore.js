import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import {
  createJSONStorage,
  persist,
  subscribeWithSelector,
} from "zustand/middleware";

/** Holds the switches of one fake. The dev panel and the tests set them. */
export default function createFakeStore(name, initialState) {
  return create(
    subscribeWithSelector(
      persist(() => initialState, {
        name: `nearbolt-dev.${name}`,
        storage: createJSONStorage(() => AsyncStorage),
      }),
    ),
  );
}
