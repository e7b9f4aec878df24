import AsyncStorage from "@react-native-async-storage/async-storage";

const getStorageKey = (key) => `nearbolt-dev.secret.${key}`;

/** @type {import("~/services/contracts").SecretStore} */
export default {
  getItem: (key) => AsyncStorage.getItem(getStorageKey(key)),
  setItem: (key, value) => AsyncStorage.setItem(getStorageKey(key), value),
  deleteItem: (key) => AsyncStorage.removeItem(getStorageKey(key)),
};
