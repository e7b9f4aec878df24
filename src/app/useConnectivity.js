import { useEffect } from "react";

import { useServices } from "~/services/ServicesContext";
import { restartAllPollers } from "~/stores/polling";

/**
 * Polls at once when connectivity is lost or restored. The result of that poll
 * sets the offline state, because the system's own report can be wrong.
 */
export default function useConnectivity() {
  const { connectivity } = useServices();

  useEffect(() => {
    let wasOnline = true;
    return connectivity.onChange((isOnline) => {
      if (isOnline !== wasOnline) restartAllPollers();
      wasOnline = isOnline;
    });
  }, [connectivity]);
}
