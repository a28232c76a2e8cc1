/** A JSON.stringify replacer. `value` is already a string, so it reads the Date from the holder. */
export function serializeDate(key, value) {
  return this[key] instanceof Date ? { $date: value } : value;
}

export function reviveDate(key, value) {
  return value?.$date ? new Date(value.$date) : value;
}
