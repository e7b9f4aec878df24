import containsBbox from "~/lib/viewport/containsBbox";
import expandBbox from "~/lib/viewport/expandBbox";

const MARGIN_FRACTION = 0.1;
const MAX_MARGIN_FRACTION = 0.5;

/**
 * Returns the area to request for a view. It keeps `queryBbox`, and with it the
 * cursor, while that covers the view without being much larger.
 */
export default function getQueryBbox(viewBbox, queryBbox) {
  const isReusable =
    queryBbox !== null &&
    containsBbox(queryBbox, viewBbox) &&
    containsBbox(expandBbox(viewBbox, MAX_MARGIN_FRACTION), queryBbox);
  return isReusable ? queryBbox : expandBbox(viewBbox, MARGIN_FRACTION);
}
