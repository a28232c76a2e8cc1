// Mistakes and their remedies, on two of the fixed orders.
import { createCustomerFields } from "../../domain/customers/customer.js";
import { MINUTE_MS } from "../../domain/duration.js";
import { editOrderSchema } from "../../domain/orders/orderInputSchemas.js";
import { planCustomerChange } from "../../domain/orders/planCustomerChange.js";
import { planOrderEdit } from "../../domain/orders/planOrderEdit.js";
import { planWriteOff } from "../../domain/orders/planWriteOff.js";
import { planVoid } from "../../domain/payments/planVoid.js";
import { applyWrites } from "./applyWrites.js";
import { addTime } from "./support.js";
import { addRecord } from "./tradingRecords.js";

const BUSINESS = { pointsPerIdr: 0.01, maxDiscountPercent: 20 };

function listRecords(collection, field, value) {
  return [...collection.values()].filter((record) => record[field] === value);
}

function getOrderRecords(records, orderId, staff) {
  const order = records.orders.get(orderId);
  const customer = records.customers.get(order.customerId);
  return { business: BUSINESS, staff, order, customer, customerPackages: [] };
}

function correctWeight(records, orderRecords, at) {
  const input = editOrderSchema.parse({
    saveId: "edit",
    orderId: orderRecords.order.id,
    expectedRevision: orderRecords.order.revision,
    expectedTotalIdr: 26460,
    lines: [{ serviceId: "kiloan", measuredQty: 4.2 }],
    deductions: { discountPercent: 10 },
    reason: "Ditimbang ulang, diskon langganan",
  });
  applyWrites(records, planOrderEdit({ ...orderRecords, services: [] }, input, at).writes);
}

function replacePayment(records, orderRecords, at) {
  const [payment] = listRecords(records.payments, "orderId", orderRecords.order.id);
  const { orderId, amountIdr, sessionId } = payment;
  const voidRecords = {
    ...orderRecords,
    payment,
    cashSession: records.cashSessions.get(sessionId),
  };
  const input = {
    saveId: `${orderId}-replacement`,
    replacement: { orderId, amountIdr, method: "qris" },
    reason: "Dibayar dengan QRIS, bukan tunai",
  };
  applyWrites(records, planVoid(voidRecords, input, at).writes);
}

/** The new customer duplicates Rina Wulandari, so the owner can try a merge. */
function moveToNewCustomer(records, orderRecords, at) {
  const { order, customer } = orderRecords;
  const profile = { name: "Bu Rina", phone: null, address: "" };
  const fields = createCustomerFields({ businessId: customer.businessId, profile, createdAt: at });
  const changeRecords = {
    ...orderRecords,
    newCustomer: addRecord(records.customers, { id: "rina-duplicate", ...fields }),
    latestOrders: listRecords(records.orders, "customerId", customer.id).toReversed(),
    linkedRecords: { payments: listRecords(records.payments, "orderId", order.id) },
  };
  const input = {
    saveId: "customer-change",
    expectedRevision: order.revision,
    reason: "Salah pilih pelanggan",
  };
  applyWrites(records, planCustomerChange(changeRecords, input, at).writes);
}

/** Call while the cash sessions are still open. */
export function addCorrections(records, { owner, now }) {
  const staff = { ...owner, role: "owner" };
  const orderRecords = getOrderRecords(records, "order-corrected", staff);
  [correctWeight, replacePayment, moveToNewCustomer].forEach((addCorrection, index) =>
    addCorrection(
      records,
      orderRecords,
      addTime(orderRecords.order.createdAt, (index + 1) * MINUTE_MS),
    ),
  );

  const unpaidRecords = getOrderRecords(records, "order-written-off", staff);
  const input = {
    saveId: "write-off",
    expectedBalanceIdr: unpaidRecords.order.balanceIdr,
    reason: "Pelanggan pindah kota",
  };
  applyWrites(records, planWriteOff(unpaidRecords, input, now).writes);
}
