import { addCancellation } from "../../../dev/demoData/tradingRecords.js";
import {
  createExportFormat,
  EXPORTED_ORDER_FIELDS,
} from "../../../domain/reports/exportFormats.js";
import { calculateReport } from "../../../domain/reports/report.js";
import { createHistory, SARI } from "../../support/history.js";

test("the orders' CSV and the employee table leave out a cancelled order, as the report does", () => {
  const branch = { id: "tebet", codePrefix: "TBT", timeZone: "WIB", cashier: SARI };
  const at = new Date("2026-12-07T03:00Z");
  const history = createHistory([branch]);
  const orders = [history.addSale(at), history.addSale(at, { qty: 10, method: null })];
  addCancellation(history.records, { order: orders[1], owner: SARI, reason: "Batal", at });

  const report = calculateReport({
    period: "2026-12",
    summaries: history.listSummaries().filter(({ kind }) => kind === "month"),
    branches: [branch],
    now: at,
  });
  const { headerRow, toRow } = createExportFormat("orders", {
    t: (key) => key,
    getBranch: () => branch,
  });
  const totalIndex = headerRow.indexOf("exports.columns.total");

  expect(report).toMatchObject({ salesIdr: 24500, orderCount: 1, staff: [{ orderCount: 1 }] });
  expect(orders.map((order) => toRow(order)[totalIndex])).toEqual([24500, 0]);
});

test("EXPORTED_ORDER_FIELDS lists every field that an order's row reads", () => {
  const branch = { id: "tebet", codePrefix: "TBT", timeZone: "WIB", cashier: SARI };
  const order = createHistory([branch]).addSale("2026-12-07T03:00Z");
  const context = { t: (key) => key, getBranch: () => branch, hasPrepaid: true };
  const readFields = new Set();
  const trackedOrder = new Proxy(order, {
    get(target, field) {
      if (field in target) readFields.add(field);
      return target[field];
    },
  });

  createExportFormat("orders", context).toRow(trackedOrder);

  expect(readFields).toEqual(new Set(EXPORTED_ORDER_FIELDS.map((path) => path.split(".")[0])));
});
