// A resolution is the user's choice for a row that matches a stored record: "skip", "add" its
// missing balances to that record, or "create" a separate one.
import { isZero, sumTotals } from "../reports/totals.js";

export function getResolution({ rowNumber, canAdd }, resolutions) {
  const resolution = resolutions[rowNumber] ?? "skip";
  // A newer preview can find that nothing is missing any more.
  return resolution === "add" && !canAdd ? "skip" : resolution;
}

/**
 * Returns what skipping a match leaves out. A row with less than its earlier import has nothing to
 * add, but it can be a namesake with balances of their own.
 */
export function getOmittedTotals({ isChanged, totals, missingTotals }) {
  return isChanged && isZero(missingTotals) ? totals : missingTotals;
}

/** Returns the `rowCount` and `totals` to import, and the matches whose balances are left out. */
export function summarizeSelection({ newCount, totals, matches }, resolutions) {
  const [skipped, added, created] = ["skip", "add", "create"].map((resolution) =>
    matches.filter((match) => getResolution(match, resolutions) === resolution),
  );
  return {
    rowCount: newCount + added.length + created.length,
    totals: sumTotals([
      totals,
      ...added.map((match) => match.missingTotals),
      ...created.map((match) => match.totals),
    ]),
    omittedMatches: skipped.filter((match) => !isZero(getOmittedTotals(match))),
  };
}
