import { FieldValue } from "firebase-admin/firestore";
import { getBusinessMonth } from "../../../../domain/businessDate.js";
import { DomainError } from "../../../../domain/DomainError.js";
import { planServiceEntry } from "../../../../domain/imports/planServiceEntry.js";
import { toRecord } from "../../../../domain/record.js";
import { parseEntryKey } from "../../../../domain/reports/totals.js";
import { planCreate, planUpdate } from "../../../../domain/writes.js";
import { applyMergedWrites, listRecords } from "./businessRecords.js";
import { processEntries } from "./processEntries.js";

export { toServiceKey as toNameKey } from "../../../../domain/imports/planServiceEntry.js";
export { MAX_SERVICE_COUNT as CHUNK_SIZE } from "../../../../domain/services/service.js";

export async function readContext({ reference }, { settings }) {
  const catalog = await listRecords(reference.collection("services"));
  const storedRecords = catalog.map((service) => ({ ...service, isHidden: service.archived }));
  return { settings, catalog, storedRecords };
}

export function prepareRecord({ settings }, record) {
  const turnaroundHours = record.turnaroundHours ?? settings.turnaroundHours;
  return { profile: { ...record, turnaroundHours }, balances: null };
}

export function summarizeBalances() {
  return {};
}

/** An import never changes a stored price. */
export function compareWithStored() {
  return { target: null, missingBalances: null };
}

export function reserveRecord(context, { rowNumber, profile }) {
  context.catalog = planServiceEntry(context.catalog, { id: `row-${rowNumber}`, profile }).catalog;
}

export function describeAssumptions(_, rows) {
  return { usesDefaultTurnaround: rows.some(({ record }) => record.turnaroundHours === null) };
}

/** Makes a client's concurrent save of the catalog retry. See data/runLockedSave.js. */
function writeCatalogLock({ firestoreTransaction, reference }) {
  firestoreTransaction.set(reference.collection("locks").doc("services"), {
    updatedAt: FieldValue.serverTimestamp(),
  });
}

export async function commitEntries(transaction, _, entries) {
  const { firestoreTransaction, reference, now } = transaction;
  const { docs } = await firestoreTransaction.get(reference.collection("services"));
  let catalog = docs.map(toRecord);
  writeCatalogLock(transaction);

  return processEntries(entries, (entry) => {
    const plan = planServiceEntry(catalog, entry);
    const { id, ...fields } = plan.service;
    const write = catalog.some((service) => service.id === id)
      ? planUpdate(`services/${id}`, fields)
      : planCreate(`services/${id}`, { ...fields, businessId: reference.id, createdAt: now });
    applyMergedWrites(transaction, [write]);
    catalog = plan.catalog;
    return { recordId: id };
  });
}

/** No query finds the orders of a service, but a month's summary has an entry for each one sold. */
async function listUsedServiceIds(reference, since) {
  const firstPeriod = getBusinessMonth(since, "WIB");
  const [summaries, ...packageLists] = await Promise.all(
    [
      reference.collection("summaries").where("kind", "==", "month").select("period", "totals"),
      reference.collection("packages").select("serviceIds"),
      reference
        .collection("customerPackages")
        .where("createdAt", ">=", since)
        .select("serviceIds", "voided"),
    ].map(listRecords),
  );
  const soldServiceIds = summaries
    .filter(({ period }) => period >= firstPeriod)
    .flatMap(({ totals }) => Object.keys(totals.services ?? {}))
    .map((key) => parseEntryKey(key).id);
  const packages = packageLists.flat().filter(({ voided }) => !voided);
  return new Set([...soldServiceIds, ...packages.flatMap(({ serviceIds }) => serviceIds)]);
}

/** Archives instead of deleting, because a cashier may be entering an order with the service. */
export async function undoEntries(transaction, { importRecord }, entries) {
  const usedServiceIds = await listUsedServiceIds(transaction.reference, importRecord.createdAt);
  writeCatalogLock(transaction);
  return processEntries(entries, ({ recordId }) => {
    if (usedServiceIds.has(recordId)) {
      throw new DomainError("import/record-used", `service ${recordId} is in use`);
    }
    applyMergedWrites(transaction, [planUpdate(`services/${recordId}`, { archived: true })]);
  });
}
