import { DomainError } from "./DomainError.js";
import { normalizeText } from "./text.js";

export function isSameName(name, otherName) {
  return normalizeText(name).toLowerCase() === normalizeText(otherName).toLowerCase();
}

/** Throws `errorCode` when `name` is among `takenNames`, in any letter case. */
export function assertUniqueName(name, takenNames, errorCode) {
  if (takenNames.some((takenName) => isSameName(takenName, name))) {
    throw new DomainError(errorCode, `name "${name}" is taken`, { name });
  }
}
