import { getSearchText } from "../text/searchText.js";
import createTownResolver from "./createTownResolver.js";
import parseHouseNumbers from "./parseHouseNumbers.js";

/** Short lines have tight bounds, so a reverse lookup measures few segments. */
const MAX_SEGMENTS_PER_LINE = 16;

function splitLine(coordinates) {
  const lineCount = Math.ceil((coordinates.length - 1) / MAX_SEGMENTS_PER_LINE);
  return Array.from({ length: lineCount }, (_, index) => {
    const start = index * MAX_SEGMENTS_PER_LINE;
    return coordinates.slice(start, start + MAX_SEGMENTS_PER_LINE + 1);
  });
}

function describeTown(townName, { nearestLocality, enclosingNames }) {
  const townNames = new Set([
    townName,
    nearestLocality?.name,
    ...enclosingNames,
  ]);
  const regionNames = [townName, nearestLocality?.region].filter(Boolean);
  return {
    region: regionNames.join(", ") || null,
    searchContext: getSearchText(
      [...townNames, nearestLocality?.searchContext].join(" "),
    ),
  };
}

/** Stores lines and addresses, merging those that share a street name and a town into one street. */
export default function createStreetWriter(repository) {
  const resolveTowns = createTownResolver(repository);
  const counts = { wayCount: 0, addressCount: 0 };

  function getStreetId({ name, aliases, position, taggedTownName }) {
    const towns = resolveTowns(position);
    const townName = taggedTownName ?? towns.nearestLocality?.name;
    const key = [name, aliases, townName, towns.nearestLocality?.id].join("|");
    return (
      repository.findStreetId(key) ??
      repository.addStreet(key, {
        name,
        aliases,
        ...position,
        ...describeTown(townName, towns),
      })
    );
  }

  return {
    /** `coordinates` is an array of [lon, lat]. */
    addStreet({ name, aliases, coordinates }) {
      const [lon, lat] = coordinates[Math.floor(coordinates.length / 2)];
      const streetId = getStreetId({ name, aliases, position: { lat, lon } });
      for (const line of splitLine(coordinates)) {
        repository.addStreetLine(streetId, line);
      }
      counts.wayCount += 1;
    },

    addAddress({ streetName, houseNumbers, townName, position }) {
      const streetId = getStreetId({
        name: streetName,
        position,
        taggedTownName: townName,
      });
      for (const entry of parseHouseNumbers(houseNumbers)) {
        repository.addAddress({ streetId, ...entry, ...position });
      }
      counts.addressCount += 1;
    },

    getCounts: () => ({ ...counts }),
  };
}
