import { useQuery } from "@tanstack/react-query";

import { SECOND_MS } from "~/lib/time/durations";

import { fetchPushes } from "./devServer";
import { useFakePushStore } from "../fakes/push";

const POLL_INTERVAL_MS = 2 * SECOND_MS;

/** Polls the pushes that the dev server has sent to the fake token. */
export function useSentPushes() {
  const { token, isDeliveryOn } = useFakePushStore();
  return useQuery({
    queryKey: ["pushes", token],
    queryFn: () => fetchPushes(token),
    refetchInterval: POLL_INTERVAL_MS,
    enabled: isDeliveryOn,
  });
}

export function tapPush({ placeId }) {
  useFakePushStore.setState({ pendingTap: { placeId } });
}
