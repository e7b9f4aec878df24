import { create } from "zustand";

/** Records what the app asked of the operating system. */
export const useFakeSystemStore = create(() => ({
  settingsOpenCount: 0,
  hapticCount: 0,
  sharedText: null,
  isScreenKeptAwake: false,
}));

async function incrementCounter(name) {
  useFakeSystemStore.setState((state) => ({ [name]: state[name] + 1 }));
}

/** @type {import("~/services/contracts").SystemService} */
export default {
  openSettings: () => incrementCounter("settingsOpenCount"),
  playHaptic: () => incrementCounter("hapticCount"),
  shareText: async (sharedText) => useFakeSystemStore.setState({ sharedText }),
  keepScreenAwake: () => {
    useFakeSystemStore.setState({ isScreenKeptAwake: true });
    return () => useFakeSystemStore.setState({ isScreenKeptAwake: false });
  },
};
