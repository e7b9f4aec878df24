import { useQuery } from "@tanstack/react-query";

import { fetchStreetContext } from "~/network/gazetteer";

/** Queries the street and locality nearest to `point`, which may be null. */
export default function useStreetContext(point) {
  return useQuery({
    queryKey: ["streetContext", point?.lat, point?.lon],
    queryFn: ({ signal }) => fetchStreetContext(point, signal),
    enabled: Boolean(point),
  });
}
