// An import goes from "importing" to "imported". An undo takes it from either to "undoing", and
// then to "undone".
const FINAL_STATUSES = { importing: "imported", undoing: "undone" };

export function isImportRunning({ status }) {
  return Object.hasOwn(FINAL_STATUSES, status);
}

export function getFinalStatus({ status }) {
  return FINAL_STATUSES[status];
}

export function canUndoImport({ status }) {
  return ["importing", "imported"].includes(status);
}
