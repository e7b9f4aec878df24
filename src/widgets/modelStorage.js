import AsyncStorage from "@react-native-async-storage/async-storage";

const STORAGE_KEY = "nearbolt.widgetModel.v1";

/** @returns {Promise<import("./types").WidgetModel | null>} */
export async function readModel() {
  return JSON.parse(await AsyncStorage.getItem(STORAGE_KEY));
}

/** Stores `model` for tasks that run without the app. Null removes it. */
export function writeModel(model) {
  return model
    ? AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(model))
    : AsyncStorage.removeItem(STORAGE_KEY);
}
