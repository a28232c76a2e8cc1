import { DomainError } from "../DomainError.js";

/** The only stored format that the app, the functions and the rules read and write. */
export const CURRENT_FORMAT = 2;

/** Format 1 has no `format` field. */
export function getStoredFormat(business) {
  return business.format ?? 1;
}

export function assertCurrentFormat(business) {
  const format = getStoredFormat(business);
  if (format !== CURRENT_FORMAT) {
    throw new DomainError(
      "migration/pending",
      `business ${business.id} has format ${format}, expected ${CURRENT_FORMAT}`,
    );
  }
}
