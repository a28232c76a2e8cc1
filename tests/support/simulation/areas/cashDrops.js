import { confirmCashDrop, voidCashDrop } from "../../../../data/cash/commands.js";
import { calculateExpectedCash } from "../../../../domain/cash/cashSession.js";
import { sumBy } from "../../../../domain/collections.js";
import { pickRecent, REASON } from "../choices.js";
import { sumWhere } from "../sumWhere.js";

function createDropInput(context, isEligible) {
  const cashDrop = pickRecent(
    context,
    "cashDrops",
    (drop) => drop.status !== "voided" && isEligible(drop),
  );
  if (!cashDrop) return null;
  const receivedIdr = cashDrop.amountIdr + context.random.pickItem([0, 0, -500, 1000]);
  return {
    dropId: cashDrop.id,
    expectedReceivedIdr: cashDrop.receivedIdr,
    receivedIdr,
    reason: REASON,
  };
}

function createConfirmationInput(context) {
  return createDropInput(context, () => context.client.staff.role === "owner");
}

function createVoidInput(context) {
  return createDropInput(context, ({ branchId }) => branchId === context.branch.id);
}

function sumAmounts(records) {
  return sumBy(records, ({ amountIdr }) => amountIdr);
}

function sumCashReceived({ cashSessions, payments, cashMovements }) {
  return (
    sumWhere(cashSessions, "openingIdr", { claimedRemainder: null }) +
    sumAmounts(payments.filter(({ method, sessionId }) => method === "cash" && sessionId)) +
    sumAmounts(cashMovements.filter(({ amountIdr, dropId }) => amountIdr > 0 && !dropId))
  );
}

function sumAuditedCash(records) {
  const { auditEvents, cashDrops, expenses } = records;
  const sumEvents = (filter) => sumWhere(auditEvents, "amountIdr", filter);
  const lateVoidedDrops = cashDrops.filter(({ correctedSessionId }) => correctedSessionId);
  const lateVoidedExpenses = expenses.filter(({ correctedSessionId }) => correctedSessionId);
  return (
    sumEvents({ group: "cashOut" }) -
    sumEvents({ group: "difference" }) +
    // It moves no cash: the void that caused it is counted below, or is in no session.
    sumEvents({ kind: "varianceCorrection" }) +
    sumBy(lateVoidedDrops, ({ id }) => sumEvents({ kind: "dropVoid", dropId: id })) +
    sumBy(lateVoidedExpenses, ({ id }) => sumEvents({ kind: "expenseVoid", expenseId: id }))
  );
}

function compareCash(records) {
  const { cashSessions, cashRemainders, cashDrops, expenses } = records;
  const accountedIdr =
    sumBy(
      cashSessions.filter(({ status }) => status === "open"),
      calculateExpectedCash,
    ) +
    sumAmounts(cashRemainders) +
    sumWhere(cashDrops, "amountIdr", { status: "pending" }) +
    sumWhere(cashDrops, "receivedIdr", { status: "confirmed" }) +
    sumAmounts(expenses.filter(({ sessionId, voided }) => sessionId && !voided)) +
    sumAuditedCash(records);
  return [
    [
      "cash in sessions, remainders, drops, expenses and audit events",
      accountedIdr,
      sumCashReceived(records),
    ],
  ];
}

export const CASH_DROPS_AREA = {
  collections: ["cashDrops", "cashRemainders", "auditEvents"],
  visibleCollections: { cashDrops: "createdAt" },
  operations: [
    { command: confirmCashDrop, weight: 2, createInput: createConfirmationInput },
    { command: voidCashDrop, weight: 1, createInput: createVoidInput },
  ],
  compareRecords: compareCash,
};
