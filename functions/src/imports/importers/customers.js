import { groupBy } from "../../../../domain/collections.js";
import { DomainError } from "../../../../domain/DomainError.js";
import {
  createCustomerBalances,
  subtractImportedBalances,
} from "../../../../domain/imports/customerBalances.js";
import {
  listOpenings,
  planCustomerEntry,
  planCustomerEntryUndo,
} from "../../../../domain/imports/planCustomerEntry.js";
import { OPENING_DEBT_COUNTER_PATH } from "../../../../domain/orders/planOpeningDebt.js";
import {
  calculateSummaryDeltas,
  createHistoryLookups,
} from "../../../../domain/reports/calculateSummaries.js";
import { BUSINESS_PATH, planCreate, planUpdate } from "../../../../domain/writes.js";
import { writeSummaryDeltas } from "../../reports/summaryTransaction.js";
import { toWords } from "../parsing/cells.js";
import { applyMergedWrites, listRecords, readRecords } from "./businessRecords.js";
import { processEntries } from "./processEntries.js";

export { summarizeCustomerBalances as summarizeBalances } from "../../../../domain/imports/customerBalances.js";

// Search tokens make many index entries, which count towards a commit's limit of 10 MiB.
export const CHUNK_SIZE = 100;

export function toNameKey(name) {
  return toWords(name) || name;
}

export async function readContext({ reference }, { settings }) {
  const [customers, services, packages, branches] = await Promise.all(
    [
      reference.collection("customers").select("name", "phone", "deleted", "mergedIntoId"),
      reference.collection("services"),
      reference.collection("packages"),
      reference.collection("branches").select(),
    ].map(listRecords),
  );
  const { branchId } = settings;
  if (!branches.some(({ id }) => id === branchId)) {
    throw new DomainError("branch/not-found", `branchId ${branchId} does not exist`);
  }
  return {
    branchId,
    storedRecords: customers.map((customer) => ({ ...customer, isHidden: customer.deleted })),
    customersById: new Map(customers.map((customer) => [customer.id, customer])),
    services: services.filter(({ archived }) => !archived),
    catalogPackages: packages.filter(({ archived, kind }) => !archived && kind === "quantity"),
  };
}

export function prepareRecord(context, record) {
  const { name, phone, address } = record;
  return { profile: { name, phone, address }, balances: createCustomerBalances(context, record) };
}

/** Follows merges to the customer that stays. Returns null for a deleted one. */
function findSurvivor(customersById, customer) {
  if (!customer.deleted) return customer;
  return (
    customer.mergedIntoId && findSurvivor(customersById, customersById.get(customer.mergedIntoId))
  );
}

/** Another branch's list holds other balances, unless its amounts are the same. */
export function compareWithStored({ branchId, customersById }, row, { storedRecord, entries }) {
  const isRepeat = entries.some(({ keys }) => keys.values === row.keys.values);
  const importedBalances = entries
    .filter(({ settings }) => settings.branchId === branchId)
    .map(({ balances }) => balances);
  return {
    target: findSurvivor(customersById, storedRecord),
    isChanged: importedBalances.length > 0 && !isRepeat && row.keys.values !== null,
    missingBalances: subtractImportedBalances(
      row.balances,
      isRepeat ? [row.balances] : importedBalances,
    ),
  };
}

/** Lists the services that each imported package will cover. */
export function describeAssumptions({ services }, rows) {
  const termsList = rows.flatMap(({ balances }) => balances.packages.map(({ terms }) => terms));
  const groups = groupBy(termsList, ({ name, serviceIds }) => [name, ...serviceIds].join());
  const packages = [...groups.values()].map(([{ name, serviceIds }]) => ({
    name,
    serviceNames: services
      .filter(({ id }) => serviceIds.includes(id))
      .map((service) => service.name),
  }));
  return { packages };
}

/** Returns a Map of the records at `paths`, with the `records` that every entry's plan needs. */
async function readChunkRecords(transaction, { importRecord, staff }, paths) {
  const branchPath = `branches/${importRecord.settings.branchId}`;
  const stored = await readRecords(transaction, [BUSINESS_PATH, branchPath, ...paths]);
  const records = { staff, business: stored.get(BUSINESS_PATH), branch: stored.get(branchPath) };
  return { stored, records };
}

/** The triggers ignore opening balances, so a chunk updates each summary once and not for each row. */
function updateSummaries(transaction, branch, { previousRecords = {}, records }) {
  const lookups = createHistoryLookups({ branches: [branch], transfers: [] });
  const deltas = calculateSummaryDeltas(previousRecords, records, lookups);
  writeSummaryDeltas(transaction.firestoreTransaction, transaction.reference, deltas);
}

function getCustomerPath({ recordId }) {
  return `customers/${recordId}`;
}

function getPhonePath({ profile }) {
  return `customerPhones/${profile.phone}`;
}

export async function commitEntries(transaction, context, entries) {
  const { stored, records } = await readChunkRecords(transaction, context, [
    OPENING_DEBT_COUNTER_PATH,
    ...entries.filter(({ action }) => action === "add").map(getCustomerPath),
    ...entries.filter(({ profile }) => profile.phone).map(getPhonePath),
  ]);
  const counter = stored.get(OPENING_DEBT_COUNTER_PATH);
  const plans = [];
  let lastNumber = counter?.lastNumber ?? 0;

  const results = processEntries(entries, (entry) => {
    const plan = planCustomerEntry(
      {
        ...records,
        customer: stored.get(getCustomerPath(entry)),
        phoneLookup: stored.get(getPhonePath(entry)),
      },
      { entry, debtNumber: lastNumber + 1 },
      transaction.now,
    );
    stored.set(getCustomerPath(entry), plan.customer);
    lastNumber += plan.orders.length;
    plans.push(plan);
  });

  const counterWrite = (counter ? planUpdate : planCreate)(OPENING_DEBT_COUNTER_PATH, {
    lastNumber,
  });
  applyMergedWrites(transaction, [counterWrite, ...plans.flatMap(({ writes }) => writes)]);
  updateSummaries(transaction, records.branch, {
    records: {
      orders: plans.flatMap(({ orders }) => orders),
      prepaidLedger: plans.flatMap(({ prepaidLedger }) => prepaidLedger),
    },
  });
  return results;
}

function getEntryPaths(entry) {
  const openings = listOpenings(entry);
  return {
    orders: entry.balances.balanceIdr > 0 ? [`orders/${entry.id}`] : [],
    prepaidEntries: openings.map(({ id }) => `prepaidLedger/${id}`),
    customerPackages: openings
      .filter(({ terms }) => terms)
      .map(({ id }) => `customerPackages/${id}`),
  };
}

async function readMergeTargetIds({ firestoreTransaction, reference }) {
  const { docs } = await firestoreTransaction.get(
    reference.collection("customers").where("mergedIntoId", "!=", null).select("mergedIntoId"),
  );
  return new Set(docs.map((snapshot) => snapshot.get("mergedIntoId")));
}

export async function undoEntries(transaction, context, entries) {
  const { stored, records } = await readChunkRecords(transaction, context, [
    ...entries.map(getCustomerPath),
    ...entries.flatMap((entry) => Object.values(getEntryPaths(entry)).flat()),
  ]);
  const mergeTargetIds = await readMergeTargetIds(transaction);
  const getRecords = (paths) => paths.map((path) => stored.get(path));
  const plans = [];

  const results = processEntries(entries, (entry) => {
    const paths = getEntryPaths(entry);
    const orders = getRecords(paths.orders);
    const plan = planCustomerEntryUndo(
      {
        ...records,
        customer: stored.get(getCustomerPath(entry)),
        isMergeTarget: mergeTargetIds.has(entry.recordId),
        orders,
        prepaidEntries: getRecords(paths.prepaidEntries),
        customerPackages: getRecords(paths.customerPackages),
      },
      entry,
      transaction.now,
    );
    stored.set(getCustomerPath(entry), plan.customer);
    plans.push({ ...plan, orders });
  });

  applyMergedWrites(
    transaction,
    plans.flatMap(({ writes }) => writes),
  );
  updateSummaries(transaction, records.branch, {
    previousRecords: { orders: plans.flatMap(({ orders }) => orders) },
    records: { prepaidLedger: plans.flatMap(({ prepaidLedger }) => prepaidLedger) },
  });
  return results;
}
