import { useMutation } from "@tanstack/react-query";

import useDeviceRequest from "~/hooks/useDeviceRequest";
import { getResponseStatus } from "~/network/client";
import { sendTestAlert } from "~/network/devices";
import { restartPoller } from "~/stores/polling";

const NON_FAILURE_RESULTS = [undefined, "sent", "rateLimited"];

function getErrorResult(error) {
  return getResponseStatus(error) === 429 ? "rateLimited" : "unreachable";
}

/** Sends a test push. `result` is undefined until it has an outcome. */
export default function useTestAlert() {
  const { mutate, isPending, data, error } = useMutation({
    mutationFn: useDeviceRequest(sendTestAlert),
    networkMode: "always",
    // The gateway's answer can change the device's `pushStatus`.
    onSuccess: () => restartPoller("registration"),
  });
  const result = error ? getErrorResult(error) : data;

  return {
    sendTest: () => mutate(),
    isPending,
    result,
    hasFailed: !NON_FAILURE_RESULTS.includes(result),
  };
}
