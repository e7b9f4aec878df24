import { useClockStore } from "~/stores/clock";
import { useStrikesStore } from "~/stores/strikes";

/**
 * Returns the server time of the last strikes response. Symbols age from it, so
 * they change once per poll, and stale strikes stay on the map.
 */
export default function useStrikesTimeMs() {
  const receivedAtMs = useStrikesStore((state) => state.receivedAtMs ?? 0);
  return receivedAtMs + useClockStore((state) => state.offsetMs ?? 0);
}
