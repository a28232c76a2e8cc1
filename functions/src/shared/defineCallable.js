import * as logger from "firebase-functions/logger";
import { HttpsError, onCall } from "firebase-functions/v2/https";
import { DomainError } from "../../../domain/DomainError.js";
import "./firebase.js";

function toHttpsError({ code, message, details }) {
  const status = code.startsWith("access/") ? "permission-denied" : "failed-precondition";
  return new HttpsError(status, message, { code, details });
}

/**
 * Defines an area's callable. A request is `{ operation, input }`, and names one of `operations`.
 * Its caller must be signed in, unless that operation has `allowsSignedOut`.
 * `options` go to `onCall`. A DomainError reaches the client with its code.
 * Any other error is logged, and reaches the client as HTTP 500 without its message.
 */
export function defineCallable(operations, options = {}) {
  return onCall(options, async ({ auth, data }) => {
    const { operation, input } = data ?? {};
    if (!auth && !operations[operation]?.allowsSignedOut) {
      throw new HttpsError("unauthenticated", "request.auth is missing");
    }
    if (!Object.keys(operations).includes(operation)) {
      throw new HttpsError("invalid-argument", "data.operation is not an operation of this area");
    }
    try {
      return await operations[operation](auth, input);
    } catch (error) {
      if (error instanceof DomainError) throw toHttpsError(error);
      logger.error(`operation ${operation} failed for userId ${auth?.uid}`, error);
      throw new HttpsError("internal", `operation ${operation} failed`);
    }
  });
}
