import { DomainError } from "./DomainError.js";

function matchesValue(savedValue, value) {
  if (value === null || typeof value !== "object") return savedValue === value;
  if (Array.isArray(value) && savedValue?.length !== value.length) return false;
  return Object.entries(value).every(([key, entry]) => matchesValue(savedValue?.[key], entry));
}

/** Compares two JSON values. */
export function isDeepEqual(value, otherValue) {
  return matchesValue(value, otherValue) && matchesValue(otherValue, value);
}

/**
 * Throws unless `savedRecord` holds `fields`. A form that was edited after a lost response repeats
 * its document id with other values, which must not be reported as saved.
 */
export function assertSameInput(savedRecord, fields) {
  const changedFields = Object.keys(fields).filter(
    (field) => !matchesValue(savedRecord[field], fields[field]),
  );
  if (changedFields.length === 0) return;
  throw new DomainError(
    "save/input-changed",
    `record ${savedRecord.id} is already saved with other values for ${changedFields}`,
  );
}
