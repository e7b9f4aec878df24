import usePolling from "~/hooks/usePolling";
import { HOUR_MS } from "~/lib/time/durations";
import { fetchDataSources } from "~/network/dataSources";
import { storeDataSources } from "~/stores/dataSources";

async function pollDataSources({ signal }) {
  try {
    storeDataSources(await fetchDataSources(signal));
    return true;
  } catch {
    return false;
  }
}

export default function useDataSourcesPolling() {
  usePolling("dataSources", pollDataSources, HOUR_MS);
}
