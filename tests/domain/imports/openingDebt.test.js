import { listMessageKinds } from "../../../domain/messages/message.js";
import { describeOrderEvents } from "../../../domain/orders/auditEvents.js";
import { planOpeningDebt } from "../../../domain/orders/planOpeningDebt.js";
import { planOrderEdit } from "../../../domain/orders/planOrderEdit.js";
import { createOrderReceipt } from "../../../domain/receipts/orderReceipt.js";
import { DEFAULT_RECEIPT_SETTINGS } from "../../../domain/receipts/settings.js";
import { calculateSummaries } from "../../../domain/reports/calculateSummaries.js";
import { getErrorCode } from "../../support/errors.js";
import { createOrderRecords } from "../../support/orderRecords.js";

const NOW = new Date("2027-01-08T07:00:00Z");
const { business, branch, receiptUrl } = createOrderRecords();
const staff = { id: "dewi", name: "Dewi", role: "owner", branchId: branch.id };
const customer = { id: "tono", name: "Tono", phone: null, prepaid: null };
const { order } = planOpeningDebt(
  { business, staff, branch, customer },
  { orderId: "debt", sequenceNumber: 1, amountIdr: 24500 },
  NOW,
);

test("a summary rebuild counts it only as a receivable", () => {
  expect(calculateSummaries({ branches: [branch], transfers: [], orders: [order] })).toMatchObject([
    { kind: "receivables", totals: { balanceIdr: 24500 } },
  ]);
});

test("it is not an unpaid hand-over", () => {
  expect(describeOrderEvents(order, null)).toEqual([]);
});

test("it cannot be edited", () => {
  expect(getErrorCode(() => planOrderEdit({ staff, order }, {}, NOW))).toBe("order/not-editable");
});

test("its receipt names it, and has no due time", () => {
  const settings = DEFAULT_RECEIPT_SETTINGS;
  const { blocks } = createOrderReceipt({ business, branch, settings, order, receiptUrl });
  const labels = blocks.map(({ label }) => label);

  expect(labels).toContain("Piutang lama");
  expect(labels).not.toContain("Estimasi");
});

test("its only message is the reminder", () => {
  expect(listMessageKinds(order, NOW)).toEqual(["reminder"]);
});
