import { DomainError } from "./DomainError.js";
import { createParserSchema } from "./fieldSchemas.js";
import { normalizeText } from "./text.js";

// Plain digits or groups of three, then an optional unit word: `1200`, `1.200 pcs`.
const COUNT_PATTERN = /^(\d+|[1-9]\d{0,2}(?:\.\d{3})+) ?(?:pcs|buah|unit|kursi|orang)?$/i;

/** Returns a field schema for a whole number from `min` to `max`, whose issue is `errorCode`. */
export function createCountSchema({ min, max, errorCode }) {
  return createParserSchema((input) => {
    const count = Number(COUNT_PATTERN.exec(normalizeText(input))?.[1].replace(/\./g, ""));
    if (!(count >= min && count <= max)) {
      throw new DomainError(errorCode, `input "${input}" is not an integer from ${min} to ${max}`);
    }
    return count;
  });
}
