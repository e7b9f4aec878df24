const ZIP_CODE = /^\d{5}(?:-\d{4})?$/;

/**
 * Returns the ZIP code in a query. Five digits can also be a house number or
 * another country's postcode, so they count only alone, after the ZIP code's
 * own town or state, or at the end of a US-style street address.
 */
export default function searchZipCode(repository, terms) {
  const index = terms.findLastIndex(({ word }) => ZIP_CODE.test(word));
  if (index < 0) return [];

  const [searchName] = terms[index].word.split("-");
  const postcodes = repository.findFeaturesByName({
    searchName,
    kind: "postcode",
  });
  const previousTerm = terms[index - 1];
  const isAfterStreet = terms[0].hasDigit && previousTerm?.isGeneric;
  if (terms.length === 1 || isAfterStreet) return postcodes;
  return postcodes.filter(({ searchContext }) =>
    searchContext.split(" ").includes(previousTerm?.token),
  );
}
