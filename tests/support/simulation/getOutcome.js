import { DomainError } from "../../../domain/DomainError.js";

/** Returns what the user sees when `promise` settles. Any error but a refusal is rethrown. */
export async function getOutcome(promise) {
  try {
    return { status: "confirmed", result: await promise };
  } catch (error) {
    if (!(error instanceof DomainError)) throw error;
    return { status: "refused", code: error.code };
  }
}
