import { create } from "zustand";

/** A poller restarts, and so polls at once, when its counter changes. */
export const usePollingStore = create(() => ({
  strikes: 0,
  proximity: 0,
  registration: 0,
  dataSources: 0,
}));

export function restartPoller(name) {
  usePollingStore.setState((counters) => ({ [name]: counters[name] + 1 }));
}

export function restartAllPollers() {
  Object.keys(usePollingStore.getState()).forEach(restartPoller);
}
