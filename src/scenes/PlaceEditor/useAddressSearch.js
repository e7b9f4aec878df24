import { keepPreviousData, useQuery } from "@tanstack/react-query";

import useDebouncedValue from "~/hooks/useDebouncedValue";
import useLocatedPlaces from "~/hooks/useLocatedPlaces";
import { searchAddress } from "~/network/gazetteer";

const DEBOUNCE_MS = 250;

/** Queries the gazetteer once typing pauses, ranking results near the user first. */
export default function useAddressSearch(text) {
  const [origin = null] = useLocatedPlaces();
  const query = useDebouncedValue(text.trim(), DEBOUNCE_MS, "");

  return useQuery({
    queryKey: ["addressSearch", query, origin?.lat, origin?.lon],
    queryFn: ({ signal }) => searchAddress(query, origin, signal),
    enabled: query !== "",
    placeholderData: keepPreviousData,
  });
}
