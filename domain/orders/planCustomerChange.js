import {
  assertCustomerUsable,
  createLastVisitFields,
  planLastVisit,
} from "../customers/customer.js";
import { planCustomerCopyWrites } from "../customers/customerCopies.js";
import { DomainError } from "../DomainError.js";
import { getSpentPoints } from "../loyalty/points.js";
import { getBalances } from "../prepaid/balances.js";
import { coverLines, listAvailablePackages, listPackageUses } from "../prepaid/packageUse.js";
import { OWNER_ROLES } from "../roles.js";
import { createReceiptToken } from "../web/links.js";
import { mergeWrites, planUpdate } from "../writes.js";
import { assertExpectedPricing } from "./catalogPricing.js";
import { createOrderCustomerFields } from "./order.js";
import { assertOrderChangeable } from "./orderAccess.js";
import { appendCorrection, assertExpectedRevision } from "./orderCorrections.js";
import { calculateCorrectedPricing, measureOrderLine } from "./orderPricing.js";
import { planOrderRevision } from "./planOrderRevision.js";

function assertRedemptionCovered(order, { name, points }) {
  const spentPoints = getSpentPoints(order);
  if (spentPoints === 0 || spentPoints <= points) return;
  throw new DomainError(
    "order/new-customer-lacks-points",
    `order ${order.code} redeems ${spentPoints} points, and the new customer has ${points}`,
    { name, spentPoints },
  );
}

function planLastVisitWrites({ order, newCustomer, latestOrders }) {
  if (order.isOpeningDebt) return [];
  const remainingOrder = latestOrders.find(
    ({ id, isOpeningDebt }) => id !== order.id && !isOpeningDebt,
  );
  return [
    planUpdate(`customers/${order.customerId}`, createLastVisitFields(remainingOrder)),
    planLastVisit(newCustomer, order),
  ];
}

/** Returns the price fields of `order` once the packages of `newCustomer` replace its own, or null. */
export function priceMovedOrder(order, newCustomer, at) {
  if (order.status === "cancelled" || listPackageUses(order.lines).length === 0) return null;
  const measuredLines = order.lines.map((line) => measureOrderLine(line, line.measuredQty));
  const availablePackages = listAvailablePackages(getBalances(newCustomer).packages, at);
  const lines = coverLines(measuredLines, { availablePackages, usePackages: true });
  return calculateCorrectedPricing(order, lines);
}

/**
 * Moves an order to `newCustomer`, with its balance and the points that it earned and redeemed.
 * `records` is `{ business, staff, order, newCustomer, latestOrders, linkedRecords }`.
 * `latestOrders` are the previous customer's two newest, and `linkedRecords` holds the order's
 * records in each of ORDER_LINKED_COLLECTIONS.
 */
export function planCustomerChange(records, input, at) {
  const { staff, order, newCustomer, linkedRecords } = records;
  assertOrderChangeable(staff, OWNER_ROLES, order);
  assertExpectedRevision(order, input.expectedRevision);
  assertCustomerUsable(newCustomer, input.customerId);
  if (newCustomer.id === order.customerId) {
    throw new DomainError("customer/same", `order ${order.code} has customerId ${newCustomer.id}`);
  }
  const pricing = priceMovedOrder(order, newCustomer, at);
  assertRedemptionCovered({ ...order, ...pricing }, newCustomer);
  if (pricing) assertExpectedPricing(pricing, { expectedTotalIdr: order.totalIdr, ...input });

  const fields = {
    ...pricing,
    ...createOrderCustomerFields(order.code, newCustomer),
    // The previous customer's link would show the new customer's balances.
    receiptToken: createReceiptToken(),
    ...appendCorrection(records, input, {
      kind: "customerChange",
      amountIdr: order.totalIdr,
      previousCustomerName: order.customerName,
      customerName: newCustomer.name,
      at,
    }),
  };
  const plan = planOrderRevision(records, { orderId: order.id, fields, at });
  const writes = mergeWrites([
    ...plan.writes,
    ...planLastVisitWrites(records),
    ...planCustomerCopyWrites(linkedRecords, newCustomer),
  ]);
  return { ...plan, writes };
}
