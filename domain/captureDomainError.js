import { DomainError } from "./DomainError.js";

/** Returns `{ value }` from `calculate()`, or `{ error }` when it throws a DomainError. */
export function captureDomainError(calculate) {
  try {
    return { value: calculate() };
  } catch (error) {
    if (!(error instanceof DomainError)) throw error;
    return { error };
  }
}
