// A transform is `(record, reader) => record`, and may be async. It returns the whole new record,
// and must return a record that it has already converted unchanged, because a resumed migration
// applies it again.
//
// `reader` has `path`, the record's own path, and reads other records with `readRecord(path)` and
// `listRecords(collectionPath, { field: value })`. Those paths start at the record's top-level
// document, such as its business, or at the database's root when they begin with "/". A record
// that it returns can be in the old or the new format.
import { groupBy } from "../../domain/collections.js";

/**
 * Returns `{ format, collections }`, where a collection is `{ pattern, transforms }`. Each value of
 * `transformsByArea` maps patterns, which have "*" for each document id, to lists of transforms.
 * Patterns run in alphabetical order, and so do the areas that share one.
 */
export function defineStep(format, transformsByArea) {
  const entries = Object.keys(transformsByArea)
    .sort()
    .flatMap((area) => Object.entries(transformsByArea[area]));
  const entriesByPattern = groupBy(entries, ([pattern]) => pattern);
  const collections = [...entriesByPattern.keys()].sort().map((pattern) => ({
    pattern,
    transforms: entriesByPattern.get(pattern).flatMap(([, transforms]) => transforms),
  }));
  return { format, collections };
}

function createReader(recordPath, source) {
  const rootPath = recordPath.split("/", 2).join("/");
  const resolvePath = (path) => (path.startsWith("/") ? path.slice(1) : `${rootPath}/${path}`);
  return {
    path: recordPath,
    readRecord: (path) => source.readRecord(resolvePath(path)),
    listRecords: (path, filter = {}) => source.listRecords(resolvePath(path), filter),
  };
}

/** `source` has `readRecord` and `listRecords` for full paths. */
export async function applyTransforms(transforms, { path, record }, source) {
  const reader = createReader(path, source);
  let result = record;
  for (const transform of transforms) result = await transform(result, reader);
  return result;
}
