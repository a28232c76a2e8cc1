import { httpsCallable } from "firebase/functions";
import { DomainError } from "../domain/DomainError.js";

/** Calls the callable `name`, and rethrows the server's DomainError as a DomainError. */
export async function callFunction(client, name, input = {}) {
  try {
    const response = await httpsCallable(client.functions, name)(input);
    return response.data;
  } catch (error) {
    if (!error.details?.code) throw error;
    throw new DomainError(error.details.code, error.message, error.details.details);
  }
}
