import { DomainError } from "../../../domain/DomainError.js";

/** Returns what the user sees when `promise` settles. Any error but a rejection is rethrown. */
export async function getOutcome(promise) {
  try {
    return { status: "confirmed", result: await promise };
  } catch (error) {
    if (!(error instanceof DomainError)) throw error;
    return { status: "rejected", code: error.code };
  }
}
