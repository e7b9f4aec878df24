import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";

import useDeviceRequest from "~/hooks/useDeviceRequest";
import useIsForeground from "~/hooks/useIsForeground";
import { fetchAlertLog } from "~/network/devices";
import { useServices } from "~/services/ServicesContext";

/** Queries the alert log, and again on each push and return to the foreground. */
export default function useAlertLog() {
  const { push } = useServices();
  const query = useQuery({
    queryKey: ["alertLog"],
    queryFn: useDeviceRequest(fetchAlertLog),
    enabled: useIsForeground(),
    // A cached log could be shared without its newest alerts.
    gcTime: 0,
  });

  const { refetch } = query;
  useEffect(() => push.onReceive(() => refetch()), [push, refetch]);
  return query;
}
