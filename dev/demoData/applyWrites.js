function applyIncrement(record, fieldPath, delta) {
  const [field, key] = fieldPath.split(".");
  if (key === undefined) record[field] += delta;
  else record[field] = { ...record[field], [key]: (record[field][key] ?? 0) + delta };
}

/** Applies a plan's `writes` to `records`, a Map for each collection. Records keep their identity. */
export function applyWrites(records, writes) {
  for (const { method, path, fields, increments } of writes) {
    const [collection, id] = path.split("/");
    if (method === "create") records[collection].set(id, { id });
    const record = Object.assign(records[collection].get(id), fields);
    for (const [fieldPath, delta] of Object.entries(increments)) {
      applyIncrement(record, fieldPath, delta);
    }
  }
}
