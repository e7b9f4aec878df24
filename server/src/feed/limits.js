/** Largest HTTP response after decompression: about 700,000 UALF records. */
export const MAX_RESPONSE_BYTES = 64 * 1024 * 1024;

/** Longest UALF line. A real record has fewer than 200 characters. */
export const MAX_LINE_LENGTH = 1024;
