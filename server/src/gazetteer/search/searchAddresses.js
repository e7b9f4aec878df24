import { compareScores } from "./rankFeatures.js";
import searchFeatures from "./searchFeatures.js";

const HOUSE_NUMBER = /^\d+(?:[a-z]|-\d+)?$/;
const HOUSE_LETTER = /^[a-z]$/;
const MAX_INTERPRETATION_COUNT = 4;
const NUMBERED_ROAD_TOKENS = ["hwy", "i", "rte", "us"];

/**
 * Returns each way to read `terms` as a house number and a street. Which one
 * is right depends on the data: compare "13 A Mikonkatu" with "13 A Street".
 */
function getInterpretations(terms) {
  const interpretations = [];
  for (const [index, { word }] of terms.entries()) {
    if (!HOUSE_NUMBER.test(word)) continue;
    const nextWord = terms[index + 1]?.word ?? "";
    if (HOUSE_LETTER.test(nextWord)) {
      interpretations.push({
        searchNumber: word + nextWord,
        streetTerms: terms.toSpliced(index, 2),
      });
    }
    interpretations.push({
      searchNumber: word,
      streetTerms: terms.toSpliced(index, 1),
      // In "Highway 60" the number belongs to the street.
      isRoadNumber: NUMBERED_ROAD_TOKENS.includes(terms[index - 1]?.token),
    });
  }
  return interpretations.slice(0, MAX_INTERPRETATION_COUNT);
}

function findAddress(repository, street, searchNumber) {
  const address = repository.findAddress(street.id, searchNumber);
  if (!address) return null;
  const { houseNumber, lat, lon } = address;
  const name = `${houseNumber} ${street.name}`;
  return { ...street, kind: "address", name, lat, lon };
}

/**
 * Searches for a house number before or after a street name. Returns the
 * matching `addresses`, and the `streets` to offer when the number is unknown.
 */
export default function searchAddresses(repository, { terms, position }) {
  const matches = getInterpretations(terms).map((interpretation) => {
    const { searchNumber, streetTerms, isRoadNumber } = interpretation;
    const streets = searchFeatures(repository, {
      terms: streetTerms,
      position,
      kind: "street",
    });
    const addresses = streets
      .map((street) => findAddress(repository, street, searchNumber))
      .filter(Boolean);
    return { addresses, streets: isRoadNumber ? [] : streets };
  });
  return {
    addresses: matches.flatMap((match) => match.addresses).sort(compareScores),
    // On a tie, "100 N Main St" means North Main Street, not number 100N.
    streets: matches
      .toReversed()
      .flatMap((match) => match.streets)
      .sort(compareScores),
  };
}
