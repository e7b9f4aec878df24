/** Yields consecutive slices of `items`, each of at most `chunkSize` elements. */
export default function* splitIntoChunks(items, chunkSize) {
  for (let offset = 0; offset < items.length; offset += chunkSize) {
    yield items.slice(offset, offset + chunkSize);
  }
}
