/** In Unicode code points, as the server counts them. */
export const MAX_NAME_LENGTH = 40;

/** @returns {{name: string, error: "empty" | "tooLong" | null}} */
export function parsePlaceName(text) {
  const name = text.trim();
  if (name === "") return { name, error: "empty" };
  const isTooLong = Array.from(name).length > MAX_NAME_LENGTH;
  return { name, error: isTooLong ? "tooLong" : null };
}

export function truncatePlaceName(text) {
  return Array.from(text).slice(0, MAX_NAME_LENGTH).join("");
}
