import { QueryClient } from "@tanstack/react-query";

/** Caches the reads that are not polled. axios-retry repeats their failures. */
export default new QueryClient({
  defaultOptions: { queries: { retry: false } },
});
