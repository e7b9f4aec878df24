import { useUsageStore } from "~/stores/usage";
import { advanceTime, applyChange, setAppState } from "~test/appDriver";

import { useFakeBillingStore } from "../../../dev/fakes/billing";

export const POLL_INTERVAL = { seconds: 30 };

export function setBilling(switches) {
  return applyChange(() => useFakeBillingStore.setState(switches));
}

export async function stayInBackground(duration) {
  await setAppState("background");
  await advanceTime(duration);
  await setAppState("active");
}

export function getRefreshesLeft() {
  return useUsageStore.getState().sessionRefreshesLeft;
}

export function setRefreshesLeft(sessionRefreshesLeft) {
  return applyChange(() => useUsageStore.setState({ sessionRefreshesLeft }));
}

/** Spends every refresh and waits for the poll that finds none left. */
export async function exhaustRefreshes() {
  await setRefreshesLeft(0);
  await advanceTime(POLL_INTERVAL);
}

export function countStrikeRequests(api) {
  return api.getRequests("GET /strikes").length;
}
