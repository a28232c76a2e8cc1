// An entry is one row of an import: `{ id, action, recordId, profile, balances }`. Its action
// creates the customer `recordId`, or adds to them. Every record that it creates has an id that
// derives from its own.
import { assertCustomerUsable, createCustomerFields } from "../customers/customer.js";
import { planCustomerDeletion } from "../customers/planCustomerDeletion.js";
import { DomainError } from "../DomainError.js";
import { planOpeningDebt, planOpeningDebtRemoval } from "../orders/planOpeningDebt.js";
import { assertBalancesUnlocked } from "../prepaid/ledger.js";
import { planOpeningBalances, planOpeningVoid } from "../prepaid/planOpening.js";
import { planCreate, planUpdate } from "../writes.js";

/** Returns the entry's deposit and packages, as `planOpeningBalances` takes them. */
export function listOpenings({ id, balances: { depositIdr, bonusIdr, packages } }) {
  return [
    ...(depositIdr > 0 ? [{ id: `${id}-deposit`, depositIdr, bonusIdr }] : []),
    ...packages.map((opening, index) => ({ ...opening, id: `${id}-package-${index + 1}` })),
  ];
}

function planPointsEntry({ id, recordId: customerId }, { delta, reason }, at) {
  if (delta === 0) return [];
  const fields = { customerId, orderId: null, orderCode: null, delta, reason, createdAt: at };
  return [
    planCreate(`pointsLedger/${id}-${reason}`, fields),
    planUpdate(`customers/${customerId}`, {}, { points: delta }),
  ];
}

function planProfile({ business, customer, phoneLookup }, { action, recordId, profile }, at) {
  if (action === "add") {
    assertCustomerUsable(customer, recordId);
    assertBalancesUnlocked(customer);
    return { customer, writes: [] };
  }
  if (phoneLookup) {
    throw new DomainError("import/phone-taken", `customer ${phoneLookup.customerId} has the phone`);
  }
  const fields = createCustomerFields({ businessId: business.id, profile, createdAt: at });
  const lookupWrite = planCreate(`customerPhones/${profile.phone}`, { customerId: recordId });
  return {
    customer: { ...fields, id: recordId },
    writes: [planCreate(`customers/${recordId}`, fields), ...(profile.phone ? [lookupWrite] : [])],
  };
}

/**
 * `records` is `{ business, staff, branch, customer, phoneLookup }`. Returns `{ customer, orders,
 * prepaidLedger, writes }`, with the resulting customer and the new records.
 */
export function planCustomerEntry(records, { entry, debtNumber }, at) {
  const { points, balanceIdr } = entry.balances;
  const { customer, writes: profileWrites } = planProfile(records, entry, at);
  const debt = { orderId: entry.id, sequenceNumber: debtNumber, amountIdr: balanceIdr };
  const debtPlans = balanceIdr > 0 ? [planOpeningDebt({ ...records, customer }, debt, at)] : [];
  const prepaidPlan = planOpeningBalances({ ...records, customer }, listOpenings(entry), at);
  return {
    customer: prepaidPlan.customer,
    orders: debtPlans.map(({ order }) => order),
    prepaidLedger: prepaidPlan.entries,
    writes: [
      ...profileWrites,
      ...debtPlans.flatMap(({ writes }) => writes),
      ...prepaidPlan.writes,
      ...planPointsEntry(entry, { delta: points, reason: "opening" }, at),
    ],
  };
}

function assertCustomerUnused({ customer, isMergeTarget }, { action, recordId, balances }) {
  assertCustomerUsable(customer, recordId);
  assertBalancesUnlocked(customer);
  const isUsed =
    action === "create"
      ? isMergeTarget || customer.lastVisitAt !== null || customer.points !== balances.points
      : customer.points < balances.points;
  if (isUsed) throw new DomainError("import/record-used", `customer ${recordId} is in use`);
}

/**
 * Takes back all of `entry`, or throws when any part of it has been used. `records` is `{ business,
 * staff, customer, isMergeTarget }` with the entry's `orders`, `prepaidEntries` and
 * `customerPackages`. Returns `{ customer, prepaidLedger, writes }`.
 */
export function planCustomerEntryUndo({ orders, prepaidEntries, ...records }, entry, at) {
  const { points, balanceIdr } = entry.balances;
  assertCustomerUnused(records, entry);
  const writes = [
    ...orders.flatMap(planOpeningDebtRemoval),
    ...planPointsEntry(entry, { delta: -points, reason: "reversed" }, at),
  ];
  const prepaidLedger = [];
  let customer = {
    ...records.customer,
    points: records.customer.points - points,
    balanceIdr: records.customer.balanceIdr - balanceIdr,
  };
  for (const prepaidEntry of prepaidEntries) {
    const plan = planOpeningVoid(
      { ...records, customer, entry: prepaidEntry },
      { reason: null },
      at,
    );
    customer = plan.customer;
    prepaidLedger.push(...plan.entries);
    writes.push(...plan.writes);
  }
  if (entry.action === "create") writes.push(...planCustomerDeletion({ customer }));
  return { customer, prepaidLedger, writes };
}
