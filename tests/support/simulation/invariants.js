import { isDeepStrictEqual } from "node:util";
import { calculateSummaries, mergeSummaries } from "../../../domain/reports/calculateSummaries.js";
import { AREAS } from "./areas/index.js";

export function describeMismatches(comparisons) {
  return comparisons
    .filter(([, actual, expected]) => !isDeepStrictEqual(actual, expected))
    .map(
      ([description, actual, expected]) =>
        `${description}: ${JSON.stringify(actual)}, expected ${JSON.stringify(expected)}`,
    );
}

function sumEffects(effects) {
  const sums = {};
  for (const [key, amount] of effects) sums[key] = (sums[key] ?? 0) + amount;
  return sums;
}

/**
 * Compares what is stored with the `outcomes` that devices reported. A confirmed save must be
 * stored exactly once, and a discarded or rejected one not at all.
 */
export function findSaveViolations(records, outcomes) {
  const storedSums = sumEffects([
    ...records.saves.filter(({ status }) => status === "stored").map(({ id }) => [`save ${id}`, 1]),
    ...AREAS.flatMap((area) => area.listStoredEffects?.(records) ?? []),
  ]);
  const confirmedSums = sumEffects(outcomes.flatMap(({ effects }) => effects));
  const keys = Object.keys({ ...storedSums, ...confirmedSums });
  return describeMismatches(
    keys.map((key) => [key, storedSums[key] ?? 0, confirmedSums[key] ?? 0]),
  );
}

/** Returns a description of each stored total that disagrees with the records that it sums. */
export function findRecordViolations(records) {
  return describeMismatches(AREAS.flatMap((area) => area.compareRecords?.(records) ?? []));
}

function areSummariesCurrent(records) {
  return isDeepStrictEqual(mergeSummaries(records.summaries), calculateSummaries(records));
}

/** Like findRecordViolations, and also compares the summaries with a recomputation. */
export function findViolations(records) {
  return [
    ...findRecordViolations(records),
    ...(areSummariesCurrent(records) ? [] : ["summaries differ from a recomputation"]),
  ];
}
