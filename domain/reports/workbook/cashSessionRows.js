import { getNetVariance } from "../../cash/cashCorrection.js";
import { calculateExpectedCash } from "../../cash/cashSession.js";
import { sumBy } from "../../collections.js";
import { PAYMENT_METHODS } from "../../payments/payment.js";
import { createOriginColumns, listTableRows } from "../exportFormats.js";
import { createTimeCell } from "./cells.js";

const COLUMNS = {
  ...createOriginColumns("branchId", "openedAt"),
  staff: (cashSession) => cashSession.staffName,
  status: ({ status }, { t }) => t(`cashSession.statuses.${status}`),
  openingCash: (cashSession) => cashSession.openingIdr,
  ...Object.fromEntries(
    PAYMENT_METHODS.map((method) => [method, ({ paymentTotalsIdr }) => paymentTotalsIdr[method]]),
  ),
  cashExpenses: (cashSession) => cashSession.expensesIdr,
  movements: (cashSession) => cashSession.movementsIdr,
  expectedCash: calculateExpectedCash,
  closingCount: (cashSession) => cashSession.closingCountIdr,
  variance: (cashSession) => cashSession.varianceIdr,
  netVariance: (cashSession) =>
    cashSession.closedAt && getNetVariance(cashSession, cashSession.correction),
  remainder: (cashSession) => cashSession.remainderIdr,
  closedAt: ({ closedAt, branchId }, { getBranch }) =>
    closedAt && createTimeCell(closedAt, getBranch(branchId).timeZone, "dateTime"),
  closedBy: (cashSession) => cashSession.closedByName,
  note: (cashSession) => cashSession.closingNote,
};

/**
 * Revenue counts by payment date. A void after closing is in no session, and a session can span the
 * start or the end of the range, so this row holds what the sessions lack of `methodsIdr`.
 */
function listReconciliationRows(cashSessions, methodsIdr, t) {
  const entries = PAYMENT_METHODS.map((method) => [
    method,
    (methodsIdr[method] ?? 0) - sumBy(cashSessions, COLUMNS[method]),
  ]);
  if (entries.every(([, amountIdr]) => amountIdr === 0)) return [];
  const cells = {
    ...Object.fromEntries(entries),
    staff: t("workbook.rows.outsideSessions"),
    note: t("workbook.rows.outsideSessionsNote"),
  };
  return [Object.keys(COLUMNS).map((name) => cells[name] ?? null)];
}

/** `totals` are the summed summaries of the range in which `cashSessions` opened. */
export function listCashSessionRows({ cashSessions, cashCorrections, totals }, context) {
  const correctionsById = new Map(cashCorrections.map((record) => [record.id, record]));
  const records = cashSessions.map((cashSession) => ({
    ...cashSession,
    correction: correctionsById.get(cashSession.id),
  }));
  return [
    ...listTableRows(COLUMNS, records, context),
    ...listReconciliationRows(cashSessions, totals.methodsIdr ?? {}, context.t),
  ];
}
