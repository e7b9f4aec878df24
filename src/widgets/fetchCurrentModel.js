import { getPlaceCircle } from "~/lib/places/circle";
import { readCredentials } from "~/network/credentials";
import { fetchDevice } from "~/network/devices";
import { parseProximity } from "~/network/proximity";

/**
 * Returns `model` with the server's current proximity, or unchanged when the
 * server does not hold its circle. The request names the device, no position.
 * @param {import("./types").WidgetModel | null} model
 */
export default async function fetchCurrentModel(model, secrets) {
  if (!model?.place) return model;
  const credentials = await readCredentials(secrets);
  if (!credentials) return model;

  const { places } = await fetchDevice(credentials);
  // By geometry: after a failed upload, the same id has an outdated circle.
  const { key } = getPlaceCircle(model.place);
  const match = places.find((place) => getPlaceCircle(place).key === key);
  return match
    ? { ...model, proximity: parseProximity(match.proximity) }
    : model;
}
