// Every change to a deposit or a package goes through `planLedgerEntries`, which derives the entry
// and the new balance from the same change. Entries are append-only.
import { DomainError } from "../DomainError.js";
import { assertRupiah } from "../money.js";
import { addQuantities } from "../quantity.js";
import { BUSINESS_PATH, mergeWrites, planCreate, planUpdate } from "../writes.js";
import { assertSufficientDeposit, createBalances, getBalances } from "./balances.js";
import { calculateRemainingValue } from "./customerPackage.js";

const ENTRY_DEFAULTS = {
  depositDeltaIdr: 0,
  bonusDeltaIdr: 0,
  packageName: null,
  code: null,
  amountIdr: 0,
  payments: [],
  sessionId: null,
  points: 0,
  orderId: null,
  orderCode: null,
  reason: null,
  voidedEntryId: null,
  voidedKind: null,
};

function describePackageChange(previousPackage, customerPackage) {
  const { id, name, unit, remainingQty, validThrough } = customerPackage;
  const previousValueIdr = previousPackage ? calculateRemainingValue(previousPackage) : 0;
  return {
    packageName: name,
    packageChange: {
      customerPackageId: id,
      unit,
      qtyDelta: addQuantities(remainingQty, -(previousPackage?.remainingQty ?? 0)),
      valueDeltaIdr: calculateRemainingValue(customerPackage) - previousValueIdr,
      remainingQty,
      validThrough,
    },
  };
}

function replacePackage(packages, customerPackage) {
  if (!customerPackage) return packages;
  return [...packages.filter(({ id }) => id !== customerPackage.id), customerPackage];
}

function planPackageWrite(previousPackage, { id, ...fields }) {
  return (previousPackage ? planUpdate : planCreate)(`customerPackages/${id}`, fields);
}

function applyChange(balances, { kind, depositDeltaIdr, bonusDeltaIdr }, customerPackage, at) {
  assertSufficientDeposit(balances, -depositDeltaIdr);
  const depositIdr = balances.depositIdr + depositDeltaIdr;
  const bonusIdr = balances.bonusIdr + bonusDeltaIdr;
  [bonusIdr, depositIdr - bonusIdr].forEach(assertRupiah);
  return createBalances({
    ...balances,
    depositIdr,
    bonusIdr,
    lastTopUpAt: kind === "topUp" ? at : balances.lastTopUpAt,
    packages: replacePackage(balances.packages, customerPackage),
  });
}

export function isBeingMerged({ mergingCustomerId, mergedIntoId }) {
  return mergingCustomerId !== null || mergedIntoId !== null;
}

/** A merge moves a customer's packages, entries and balances in separate commits. */
export function assertBalancesUnlocked(customer) {
  if (!isBeingMerged(customer)) return;
  throw new DomainError("customer/merge-unfinished", `customer ${customer.id} is in a merge`, {
    name: customer.name,
  });
}

function planEntry(records, { id, customerPackage, ...changeFields }, at) {
  const { staff, customer, customerPackages = [] } = records;
  assertBalancesUnlocked(customer);
  const change = { ...ENTRY_DEFAULTS, ...changeFields };
  const previousPackage = customerPackages.find((other) => other.id === customerPackage?.id);
  const prepaid = applyChange(getBalances(customer), change, customerPackage, at);
  const fields = {
    ...change,
    packageChange: null,
    ...(customerPackage && describePackageChange(previousPackage, customerPackage)),
    remainingDepositIdr: prepaid.depositIdr,
    customerId: customer.id,
    customerName: customer.name,
    staffId: staff?.id ?? null,
    staffName: staff?.name ?? null,
    createdAt: at,
  };

  return {
    entry: { ...fields, id },
    customer: { ...customer, prepaid },
    customerPackages: replacePackage(customerPackages, customerPackage),
    writes: [
      planCreate(`prepaidLedger/${id}`, fields),
      planUpdate(`customers/${customer.id}`, { prepaid }),
      ...(customerPackage ? [planPackageWrite(previousPackage, customerPackage)] : []),
    ],
  };
}

/** `business.hasPrepaid` keeps the feature's controls and reads away until its first use. */
function planPrepaidActivation(business) {
  return business.hasPrepaid ? [] : [planUpdate(BUSINESS_PATH, { hasPrepaid: true })];
}

/**
 * Plans `changes` to one customer's balances, in order. `records` is `{ business, staff, customer,
 * customerPackages }`: `staff` is null for the daily task, and `customerPackages` holds the stored
 * packages that change.
 *
 * A change is `{ id, kind, branchId }` with any field of ENTRY_DEFAULTS. It changes the deposit by
 * `depositDeltaIdr`, of which `bonusDeltaIdr` is bonus, or it sets a `customerPackage`.
 *
 * Returns `{ entries, customer, customerPackages, writes }`, with the resulting records. Balances
 * are written whole, so a further plan in the same commit must start from that `customer`.
 */
export function planLedgerEntries(records, changes, at) {
  const entries = [];
  const writes = changes.length > 0 ? planPrepaidActivation(records.business) : [];
  let { customer, customerPackages } = records;
  for (const change of changes) {
    const plan = planEntry({ ...records, customer, customerPackages }, change, at);
    ({ customer, customerPackages } = plan);
    entries.push(plan.entry);
    writes.push(...plan.writes);
  }
  return { entries, customer, customerPackages, writes: mergeWrites(writes) };
}
