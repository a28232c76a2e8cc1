// Dated trading records in memory. The app's own transactions can record only the present.
import { SERVICES } from "../../dev/demoData/catalog.js";
import {
  addOrder,
  addPayment,
  addRecord,
  createTradingRecords,
  listDocuments,
} from "../../dev/demoData/tradingRecords.js";
import { createOrderLine } from "../../domain/orders/orderPricing.js";
import { calculateSummaries } from "../../domain/reports/calculateSummaries.js";

export const SARI = { id: "sari", name: "Sari" };

/** Each of `branches` needs a `cashier`. */
export function createHistory(branches) {
  const records = createTradingRecords();
  const customer = addRecord(records.customers, {
    id: "rina",
    name: "Rina Wulandari",
    phone: null,
    points: 0,
    balanceIdr: 0,
    branchBalancesIdr: {},
  });

  /** Adds a Rp24.500 order in the first branch by default. A null `method` leaves it unpaid. */
  function addSale(timeText, options = {}) {
    const { branch = branches[0], service = SERVICES[0], qty = 3.5, method = "cash" } = options;
    const at = new Date(timeText);
    const order = addOrder(records, {
      branch,
      customer,
      lines: [createOrderLine(service, qty)],
      discountIdr: options.discountIdr,
      details: { note: "" },
      createdAt: at,
    });
    if (method) addPayment(records, { order, branch, method, amountIdr: order.totalIdr, at });
    return order;
  }

  function listSummaries() {
    const entries = Object.entries(records).map(([name, byId]) => [name, [...byId.values()]]);
    return calculateSummaries({ ...Object.fromEntries(entries), branches });
  }

  function getSummaryDocuments(businessId) {
    return Object.fromEntries(listDocuments({ summaries: listSummaries() }, businessId));
  }

  return { records, addSale, listSummaries, getSummaryDocuments };
}
