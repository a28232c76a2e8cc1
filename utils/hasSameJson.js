import { isDeepEqual } from "../domain/idempotency.js";

/** Compares two values by their JSON forms, which include Dates, in any order of keys. */
export function hasSameJson(value, otherValue) {
  return isDeepEqual(...JSON.parse(JSON.stringify([value, otherValue])));
}
