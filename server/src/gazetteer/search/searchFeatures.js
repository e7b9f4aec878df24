import { CANDIDATE_LIMIT } from "../createGazetteerRepository.js";
import { getCellBlocks } from "../searchCells.js";
import { getSearchName } from "./parseTerms.js";
import rankFeatures from "./rankFeatures.js";

/**
 * A short prefix matches tens of thousands of rows, so only the likely winners
 * are read: the most populous matches, exact names and matches near `position`.
 */
function findCandidates(repository, { terms, position, kind }) {
  const criteria = { terms, kind, nameFields: ["name", "aliases"] };
  const mostPopulous = repository.findFeaturesByTerms(criteria);
  if (mostPopulous.length < CANDIDATE_LIMIT) return mostPopulous;

  const searchName = getSearchName(terms);
  const cellBlocks = position ? getCellBlocks(position) : [];
  const candidates = [
    ...mostPopulous,
    ...repository.findFeaturesByName({ searchName, kind }),
    ...repository.findFeaturesByTerms({ ...criteria, nameFields: ["name"] }),
    ...cellBlocks.flatMap((cellTokens) =>
      repository.findFeaturesByTerms({ ...criteria, cellTokens }),
    ),
  ];
  return [...new Map(candidates.map((row) => [row.id, row])).values()];
}

/** Returns the features that match `terms`, best first. `position` and `kind` are optional. */
export default function searchFeatures(repository, { terms, position, kind }) {
  if (terms.length === 0) return [];
  const candidates = findCandidates(repository, { terms, position, kind });
  return rankFeatures(candidates, { terms, position });
}
