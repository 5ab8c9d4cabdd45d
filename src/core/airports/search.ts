import type { Airport } from "./airport";
import { getAirportStatus, loadAirportTable, toAirport } from "./airport-table";
import { foldText } from "./fold-text";

const MAX_RESULT_COUNT = 30;

function filterByTerms(rowIndexes: number[], searchTexts: string[], terms: string[]): number[] {
  return terms.reduce(
    (remaining, term) => remaining.filter((rowIndex) => searchTexts[rowIndex].includes(term)),
    rowIndexes,
  );
}

/**
 * Airports whose codes, cities or names contain every word of `query`, in this order: the exact
 * code, the exact city among airports with scheduled flights, matches at the start of words, and
 * matches inside words. Within each group larger airports come first.
 */
export function searchAirports(query: string): Airport[] {
  const foldedQuery = foldText(query);
  if (foldedQuery === "") return [];
  const { rows, searchTexts, rowIndexByCode } = loadAirportTable();
  // The longest term excludes the most rows, so it is tested first.
  const terms = [...new Set(foldedQuery.split(" "))].sort((a, b) => b.length - a.length);

  const allRowIndexes = searchTexts.map((_, rowIndex) => rowIndex);
  const substringMatches = filterByTerms(allRowIndexes, searchTexts, terms);
  const wordPrefixes = terms.map((term) => ` ${term}`);
  const prefixMatches = filterByTerms(substringMatches, searchTexts, wordPrefixes);
  const exactMatches = filterByTerms(prefixMatches, searchTexts, [`| ${foldedQuery} |`]).filter(
    (rowIndex) => getAirportStatus(rows[rowIndex]) === "scheduled",
  );
  const codeMatch = rowIndexByCode[foldedQuery.toUpperCase()];
  const codeMatches = codeMatch === undefined ? [] : [codeMatch];

  const groups = [codeMatches, exactMatches, prefixMatches, substringMatches];
  const rankedRowIndexes = new Set(groups.flatMap((group) => group.slice(0, MAX_RESULT_COUNT)));
  return [...rankedRowIndexes]
    .slice(0, MAX_RESULT_COUNT)
    .map((rowIndex) => toAirport(rows[rowIndex]));
}
