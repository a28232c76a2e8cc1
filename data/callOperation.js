import { httpsCallable } from "firebase/functions";
import { DomainError } from "../domain/DomainError.js";

// Covers a cold start on a slow connection. The SDK's default is 70 seconds.
const DEFAULT_TIMEOUT_MS = 30_000;
// The callable rejects these requests before it runs an operation.
const REJECTION_CODES = [
  "functions/unauthenticated",
  "functions/permission-denied",
  "functions/invalid-argument",
  "functions/not-found",
];

/**
 * The SDK gives a failed fetch and HTTP 500 the same code, "functions/internal". Only the HTTP
 * status at the end of the message differs: it is 0 for a failed fetch, and absent for a timeout.
 */
function hasHttpResponse(error) {
  return /\[\d{3}\]$/.test(error.message);
}

function toOperationError(error) {
  const { code, message, details } = error;
  if (details?.code) return new DomainError(details.code, message, details.details);
  if (!code?.startsWith("functions/") || REJECTION_CODES.includes(code)) return error;
  return Object.assign(new Error(message, { cause: error }), {
    code: hasHttpResponse(error) ? "server/fault" : "network/unreachable",
    mayHaveCommitted: true,
  });
}

/**
 * Runs `operation` through the callable of `area`, and rethrows the server's DomainError as one.
 * An error whose outcome is unknown has `mayHaveCommitted`, and the code "server/fault" or, when no
 * response arrived, "network/unreachable".
 */
export async function callOperation(
  client,
  area,
  operation,
  input = {},
  { timeoutMs = DEFAULT_TIMEOUT_MS } = {},
) {
  const callable = httpsCallable(client.functions, area, { timeout: timeoutMs });
  try {
    const response = await callable({ operation, input });
    return response.data;
  } catch (error) {
    throw toOperationError(error);
  }
}
