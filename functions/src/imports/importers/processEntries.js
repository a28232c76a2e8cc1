import { captureDomainError } from "../../../../domain/captureDomainError.js";

/** Returns `{ entry, error }` for each of `entries`. `process(entry)` can return fields to add to it. */
export function processEntries(entries, process) {
  return entries.map((entry) => {
    const { value: fields, error } = captureDomainError(() => process(entry));
    return { entry: { ...entry, ...fields }, error };
  });
}
