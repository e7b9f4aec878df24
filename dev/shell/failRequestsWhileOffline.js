import { AxiosError } from "axios";

import { client } from "~/network/client";

import { useFakeConnectivityStore } from "../fakes/connectivity";

/** Rejects the app's API requests while the connectivity fake is offline. */
export default function failRequestsWhileOffline() {
  client.interceptors.request.use((request) => {
    if (useFakeConnectivityStore.getState().isOnline) return request;
    throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, request);
  });
}
