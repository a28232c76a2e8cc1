import { BUSINESS_PATH } from "../../../domain/writes.js";

const COMPARATORS = {
  "==": (value, operand) => value === operand,
  "<=": (value, operand) => value <= operand,
  ">": (value, operand) => value > operand,
  in: (value, operand) => operand.includes(value),
};

/** The part of Firestore's query builder that the operations use. */
function createQuery(records) {
  return {
    records,
    where: (field, operator, operand) =>
      createQuery(records.filter((record) => COMPARATORS[operator](record[field], operand))),
    orderBy(field, direction) {
      const sign = direction === "desc" ? -1 : 1;
      return createQuery(
        records.toSorted((first, second) => sign * (first[field] - second[field])),
      );
    },
    limit: (count) => createQuery(records.slice(0, count)),
  };
}

/** Firestore rejects undefined, and stores NaN and -0 as doubles, which the rules then deny. */
function assertStorable(value, field) {
  if (value === undefined || Number.isNaN(value) || Object.is(value, -0)) {
    throw new Error(`field ${field} is undefined, NaN or -0`);
  }
  if (typeof value !== "object") return;
  for (const key in value) assertStorable(value[key], key);
}

function incrementField(record, [fieldPath, delta]) {
  const [field, ...nestedFields] = fieldPath.split(".");
  const value =
    nestedFields.length === 0
      ? (record[field] ?? 0) + delta
      : incrementField(record[field], [nestedFields.join("."), delta]);
  return { ...record, [field]: value };
}

/** One business's documents. A write replaces a record, so an earlier result never changes. */
export class MemoryStore {
  collections = new Map();

  getCollection(name) {
    if (!this.collections.has(name)) this.collections.set(name, new Map());
    return this.collections.get(name);
  }

  getRecord(path = BUSINESS_PATH) {
    const [collectionName, id] = path.split("/");
    return this.getCollection(collectionName).get(id) ?? null;
  }

  listRecords(collectionName) {
    return [...this.getCollection(collectionName).values()];
  }

  applyWrites(writes) {
    for (const { method, path, fields, increments } of writes) {
      const [collectionName, id] = path.split("/");
      const collection = this.getCollection(collectionName);
      if (collection.has(id) === (method === "create")) throw new Error(`cannot ${method} ${path}`);
      assertStorable({ fields, increments });
      const record = { ...collection.get(id), ...fields, id };
      if (method === "delete") collection.delete(id);
      else collection.set(id, Object.entries(increments).reduce(incrementField, record));
    }
  }

  /** Works as `commitOptimistically` does without a conflict. */
  async commitPlan(plan) {
    const readPaths = new Set();
    const readPath = (path) => {
      if (Array.isArray(path)) return path.map(readPath);
      readPaths.add(path);
      return path === null ? null : this.getRecord(path);
    };
    const readDocuments = (pathsByName) =>
      Object.fromEntries(Object.entries(pathsByName).map(([name, path]) => [name, readPath(path)]));
    const listDocuments = (collectionName, buildQuery) => {
      const { records } = buildQuery(createQuery(this.listRecords(collectionName)));
      return records.map(({ id }) => readPath(`${collectionName}/${id}`));
    };

    const { writes, result } = await plan(readDocuments, listDocuments);
    const unreadWrite = writes.find(
      ({ method, path }) => method === "update" && !readPaths.has(path),
    );
    if (unreadWrite) throw new Error(`updated path "${unreadWrite.path}" is unread`);
    this.applyWrites(writes);
    return result;
  }
}
