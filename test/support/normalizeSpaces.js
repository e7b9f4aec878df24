/** Replaces no-break spaces, as Testing Library's text queries do. */
export default function normalizeSpaces(text) {
  return text.replaceAll("\u00a0", " ");
}
