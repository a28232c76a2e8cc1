// A community bills each month from `nextDuesPeriod` on. A pause moves that cursor forward, so
// `issuedDuesPeriods`, which is in ascending order, can have gaps.
import { shiftPeriod } from "../businessDate.js";
import { DomainError } from "../DomainError.js";

const MAX_LEAD_MONTHS = 12;

/** Returns the months from `firstPeriod` through `lastPeriod`. */
export function listPeriods(firstPeriod, lastPeriod) {
  const periods = [];
  for (let period = firstPeriod; period <= lastPeriod; period = shiftPeriod(period, 1)) {
    periods.push(period);
  }
  return periods;
}

/** Returns the dues periods through `currentPeriod` that await their billing run. */
export function listUnissuedPeriods({ nextDuesPeriod }, currentPeriod) {
  return nextDuesPeriod ? listPeriods(nextDuesPeriod, currentPeriod) : [];
}

/** Returns the fields of `community` that change when `periods` are issued. */
export function advanceDuesSchedule(community, periods) {
  return {
    issuedDuesPeriods: [...community.issuedDuesPeriods, ...periods],
    nextDuesPeriod: shiftPeriod(periods.at(-1), 1),
  };
}

/** Returns the lowest `lastDuesPeriod` of a member who has paid up. "" admits every period. */
export function getMinSettledPeriod({ issuedDuesPeriods }, currentPeriod) {
  return issuedDuesPeriods.includes(currentPeriod) ? currentPeriod : "";
}

/** Ignores the periods of a plan that has ended. */
export function hasIssuedDues({ duesPlan, issuedDuesPeriods }) {
  return duesPlan !== null && issuedDuesPeriods.some((period) => period >= duesPlan.firstPeriod);
}

/** Returns the inclusive bounds of `nextDuesPeriod`, which excludes past and issued months. */
export function getResumePeriodRange({ issuedDuesPeriods }, currentPeriod) {
  const lastIssuedPeriod = issuedDuesPeriods.at(-1);
  return {
    min: lastIssuedPeriod >= currentPeriod ? shiftPeriod(lastIssuedPeriod, 1) : currentPeriod,
    max: shiftPeriod(currentPeriod, MAX_LEAD_MONTHS),
  };
}

/** Returns the inclusive bounds of `firstPeriod`. Only a community's first dues can be backdated. */
export function getFirstPeriodRange(community, currentPeriod) {
  const range = getResumePeriodRange(community, currentPeriod);
  return community.issuedDuesPeriods.length > 0
    ? range
    : { ...range, min: community.createdPeriod };
}

export function isDuesPlanPaused(community, currentPeriod) {
  return (
    hasIssuedDues(community) &&
    community.nextDuesPeriod > getResumePeriodRange(community, currentPeriod).min
  );
}

export function assertPeriodInRange(period, { min, max }) {
  if (period < min || period > max) {
    throw new DomainError(
      "community/period-unavailable",
      `period ${period} is outside ${min} to ${max}`,
    );
  }
}
