import { useEffect, useState } from "react";

/** Returns `value` once it has stayed the same for `delayMs`. */
export default function useDebouncedValue(
  value,
  delayMs,
  initialValue = value,
) {
  const [debouncedValue, setDebouncedValue] = useState(initialValue);

  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);

  return debouncedValue;
}
