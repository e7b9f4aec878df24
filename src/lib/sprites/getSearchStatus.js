import containsBbox from "~/lib/viewport/containsBbox";
import intersectsBbox from "~/lib/viewport/intersectsBbox";

/**
 * Returns how much of `searchBbox` a response speaks for. Only a "complete"
 * search may report that there are no candidates. `coverageBbox` is undefined
 * while it is unknown.
 *
 * @returns {"complete" | "partlyCovered" | "uncovered" | "delayed"}
 */
export default function getSearchStatus({ searchBbox, coverageBbox, feed }) {
  if (coverageBbox && !intersectsBbox(coverageBbox, searchBbox)) {
    return "uncovered";
  }
  if (feed.status !== "live") return "delayed";
  return coverageBbox && containsBbox(coverageBbox, searchBbox)
    ? "complete"
    : "partlyCovered";
}
