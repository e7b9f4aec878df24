import { vi } from "vitest";

/** Resolves with the first truthy result of `getResult`. */
export default function waitUntil(getResult) {
  return vi.waitUntil(getResult, { interval: 20, timeout: 25_000 });
}
