// A save record, at `saves/{saveId}`, is created in the commit that stores a save's money, or by
// discarding the save. It is never updated, so exactly one of the two succeeds, once.
import { DomainError } from "../DomainError.js";

const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

// A callable encodes `undefined` as null, and storage drops it, so the hash ignores both.
function normalizeObject(_, value) {
  if (value === null || typeof value !== "object" || Array.isArray(value)) return value;
  const keys = Object.keys(value).filter((key) => value[key] !== null);
  return Object.fromEntries(keys.sort().map((key) => [key, value[key]]));
}

/** FNV-1a. It detects a changed input, and is not a security boundary. */
function hashInput(input) {
  let hash = FNV_OFFSET_BASIS;
  for (const character of JSON.stringify(input, normalizeObject)) {
    hash = Math.imul(hash ^ character.codePointAt(0), FNV_PRIME);
  }
  return (hash >>> 0).toString(16);
}

/** `result` is stored as JSON text, because rules can bound a string but not a nested map. */
export function createSaveFields({ userId, operation, input, result = null, createdAt }) {
  return {
    userId,
    operation,
    inputHash: hashInput(input),
    status: "stored",
    result: JSON.stringify(result),
    createdAt,
  };
}

export function createDiscardedSaveFields({ userId, operation, createdAt }) {
  return {
    ...createSaveFields({ userId, operation, input: null, createdAt }),
    status: "discarded",
  };
}

export function parseSaveResult(save) {
  return JSON.parse(save.result);
}

export function assertSaveAuthor(save, userId) {
  if (save.userId === userId) return;
  throw new DomainError("access/denied", `save ${save.id} does not belong to userId ${userId}`);
}

/** Returns the result for a request that repeats `save`, or throws if the request must not succeed. */
export function getStoredResult(save, { userId, operation, input }) {
  assertSaveAuthor(save, userId);
  if (save.status === "discarded") {
    throw new DomainError("save/discarded", `save ${save.id} was discarded`);
  }
  if (save.operation !== operation || save.inputHash !== hashInput(input)) {
    throw new DomainError(
      "save/input-changed",
      `save ${save.id} is already stored as ${save.operation} with another input`,
    );
  }
  return parseSaveResult(save);
}
