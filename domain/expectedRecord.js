import { z } from "zod";
import { DomainError } from "./DomainError.js";
import { isDeepEqual } from "./idempotency.js";

/** Extends the input schema of an operation that calls assertExpectedRecord. */
export const expectedRecordShape = { expectedRecord: z.looseObject({}).nullish() };

/**
 * Throws when the stored `record` differs, in one of `fields`, from the `expectedRecord` that its form
 * opened with. A new record's form has none. A record that already has `fields` is a repeat of this
 * save, and no conflict.
 */
export function assertExpectedRecord(record, expectedRecord, fields) {
  const matchesRecord = (values) =>
    Object.keys(fields).every((field) => isDeepEqual(record[field], values[field]));
  if (!expectedRecord || matchesRecord(expectedRecord) || matchesRecord(fields)) return;
  throw new DomainError(
    "save/record-changed",
    `record differs from expectedRecord in one of ${Object.keys(fields)}`,
    { record },
  );
}
