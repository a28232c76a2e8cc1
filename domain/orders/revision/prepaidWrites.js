import { sumBy } from "../../collections.js";
import { DEPOSIT_METHOD } from "../../payments/payment.js";
import { assertBalancesUnlocked, planLedgerEntries } from "../../prepaid/ledger.js";
import {
  createOrderPrepaid,
  describeDepositChange,
  describePackageChanges,
  getDepositPaid,
  listUseDeltas,
} from "../../prepaid/orderChanges.js";

function sumDepositPayments(payments) {
  return sumBy(payments, ({ method, amountIdr }) => (method === DEPOSIT_METHOD ? amountIdr : 0));
}

function listCountedLines(order, customer) {
  return order?.customerId === customer.id && order.status !== "cancelled" ? order.lines : [];
}

/**
 * Returns the refund, if any, that this revision pays into the deposit at once, so that the money
 * never leaves as cash: the deposit's share of a refund due, or all of it when the customer changes.
 */
export function listDepositReturns({ staff, order: previousOrder }, order, payments) {
  if (!previousOrder) return [];
  const paidIdr = getDepositPaid(previousOrder).depositPaidIdr + sumDepositPayments(payments);
  const keepsCustomer = order.customerId === previousOrder.customerId;
  const returnedIdr = keepsCustomer ? Math.min(paidIdr, order.refundDueIdr) : paidIdr;
  if (returnedIdr === 0) return [];
  return [
    {
      id: `${order.id}-${order.revision}-deposit`,
      kind: "refund",
      method: DEPOSIT_METHOD,
      amountIdr: -returnedIdr,
      recordedBy: { staffId: staff.id, staffName: staff.name },
    },
  ];
}

/** Plans the entries of `records.customer`, whose deposit pays `depositIdr` in this revision. */
function planCustomerEntries(records, { previousOrder, order, at }, { depositIdr, idPrefix }) {
  const { customer, customerPackages } = records;
  const useDeltas = listUseDeltas(
    listCountedLines(previousOrder, customer),
    listCountedLines(order, customer),
  );
  if (useDeltas.length > 0) assertBalancesUnlocked(customer);

  const changes = [
    ...useDeltas.flatMap((useDelta) => describePackageChanges(customerPackages, useDelta, at)),
    ...(depositIdr === 0 ? [] : [describeDepositChange(customer, previousOrder, depositIdr)]),
  ].map((change, index) => ({
    id: `${idPrefix}-${index + 1}`,
    branchId: order.originBranchId,
    orderId: order.id,
    orderCode: order.code,
    ...change,
  }));
  return planLedgerEntries(records, changes, at);
}

/**
 * Plans what a revision takes from the customer's deposit and packages, or returns to them.
 * `records` needs `customer`, who has the order before the revision, `newCustomer` when that changes,
 * and the `customerPackages` of both. A phone's revision changes no balance, and has none of them.
 *
 * Returns `{ fields, customer, writes }`, with the order's changed fields and its resulting customer.
 */
export function planPrepaidWrites(records, revision) {
  const { previousOrder, order, payments, at } = revision;
  const depositIdr = sumDepositPayments(payments);
  if (!records.customer && depositIdr === 0) return { fields: {}, customer: undefined, writes: [] };

  const idPrefix = `${order.id}-${order.revision}`;
  const plans = [planCustomerEntries(records, revision, { depositIdr, idPrefix })];
  if (records.newCustomer) {
    const options = { depositIdr: 0, idPrefix: `${idPrefix}-moved` };
    plans.push(
      planCustomerEntries({ ...records, customer: records.newCustomer }, revision, options),
    );
  }
  const entries = plans.flatMap((plan) => plan.entries);
  const { customer } = plans.at(-1);
  const { depositPaidIdr, bonusPaidIdr } = getDepositPaid(previousOrder);
  const depositPaid = {
    depositPaidIdr: depositPaidIdr + depositIdr,
    bonusPaidIdr: bonusPaidIdr - sumBy(entries, ({ bonusDeltaIdr }) => bonusDeltaIdr),
  };
  const isUnchanged = entries.length === 0 && order.customerId === previousOrder?.customerId;
  const prepaid = createOrderPrepaid({ customer, lines: order.lines, depositPaid, at });

  return {
    fields: isUnchanged ? {} : { prepaid },
    customer,
    writes: plans.flatMap((plan) => plan.writes),
  };
}
