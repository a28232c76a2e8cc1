/** An event opens the route of the first of these id fields that it has, with that id. */
const RECORD_ROUTES = {
  orderId: "OrderDetail",
  prepaidEntryId: "PrepaidReceipt",
  expenseId: "ExpenseDetail",
  machineId: "MachineDetail",
  itemId: "StockItemDetail",
  dropId: "CashDropDetail",
  sessionId: "CashSessionDetail",
  customerId: "CustomerDetail",
  attendanceDate: "AttendanceLog",
};

export const GROUP_STYLES = {
  difference: { icon: "calculator-outline", tone: "danger", isSigned: true },
  cashOut: { icon: "exit-outline", tone: "danger" },
  reversal: { icon: "arrow-undo-outline", tone: "warning" },
  edit: { icon: "create-outline", tone: "primary", isSigned: true },
  discount: { icon: "pricetag-outline", tone: "violet" },
  other: { icon: "flag-outline", tone: "neutral" },
};

/** Returns `{ name, params }`, or null for an event without a record. */
export function getRecordRoute(auditEvent) {
  const field = Object.keys(RECORD_ROUTES).find((idField) => auditEvent[idField]);
  return field ? { name: RECORD_ROUTES[field], params: { [field]: auditEvent[field] } } : null;
}
