function convertTimestamps(value) {
  if (value === null || typeof value !== "object") return value;
  if (typeof value.toDate === "function") return value.toDate();
  if (Array.isArray(value)) return value.map(convertTimestamps);
  return Object.fromEntries(
    Object.entries(value).map(([key, fieldValue]) => [key, convertTimestamps(fieldValue)]),
  );
}

/**
 * Converts a client or Admin SDK snapshot to `{ id, ...fields }` with Dates for timestamps.
 * Returns null for a missing document.
 */
export function toRecord(snapshot) {
  const fields = snapshot.data();
  return fields ? { ...convertTimestamps(fields), id: snapshot.id } : null;
}
