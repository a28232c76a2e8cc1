import { httpsCallable } from "firebase/functions";
import { DomainError } from "../domain/DomainError.js";

/** Runs `operation` through the callable of `area`, and rethrows the server's DomainError as one. */
export async function callOperation(client, area, operation, input = {}) {
  try {
    const response = await httpsCallable(client.functions, area)({ operation, input });
    return response.data;
  } catch (error) {
    if (!error.details?.code) throw error;
    throw new DomainError(error.details.code, error.message, error.details.details);
  }
}
