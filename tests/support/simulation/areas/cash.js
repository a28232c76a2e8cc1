import {
  closeCashSession,
  correctCashCount,
  openCashSession,
  recordCashMovement,
} from "../../../../data/cash/commands.js";
import { PAYMENT_METHODS } from "../../../../domain/payments/payment.js";
import { createId } from "../../clients.js";
import { pickRecent, REASON } from "../choices.js";
import { sumWhere } from "../sumWhere.js";

function createOpeningInput(context) {
  const { random, branch } = context;
  const remainder = pickRecent(context, "cashRemainders", ({ branchId }) => branchId === branch.id);
  const openingIdr = random.pickItem([remainder?.amountIdr ?? 100000, 100000]);
  return { sessionId: createId(), branchId: branch.id, openingIdr, remainderId: remainder?.id };
}

/** Runs whenever a device has no open session, so it has no weight. */
export const OPENING_OPERATION = { command: openCashSession, createInput: createOpeningInput };

function createMovementInput({ random, sessionId }) {
  const amountIdr = random.nextInteger(-150, 100) * 1000;
  return { sessionId, amountIdr, isDrop: amountIdr < 0 && random.nextBoolean(0.6), reason: REASON };
}

function createClosingInput({ random, sessionId }) {
  const closingCountIdr = random.nextInteger(0, 900) * 500;
  const remainderIdr = random.pickItem([null, 0, Math.min(closingCountIdr, 100000)]);
  return { sessionId, closingCountIdr, remainderIdr };
}

function createCountCorrectionInput(context) {
  const cashSession = pickRecent(context, "cashSessions", ({ status }) => status === "closed");
  if (!cashSession || context.client.staff.role !== "owner") return null;
  return {
    sessionId: cashSession.id,
    field: "closingCountIdr",
    expectedIdr: cashSession.closingCountIdr,
    amountIdr: context.random.nextInteger(0, 900) * 500,
    reason: REASON,
  };
}

/** voidCashDrop creates such a movement, and has no save record. */
function isDropReturn({ dropId, amountIdr }) {
  return dropId !== null && amountIdr > 0;
}

function compareCashSessions({ cashSessions, payments, expenses, cashMovements }) {
  // A void after closing leaves the session's figures unchanged.
  const countedExpenses = expenses.filter(
    ({ voided, correctedSessionId }) => !voided || correctedSessionId,
  );
  return cashSessions.flatMap(({ id: sessionId, ...cashSession }) => {
    const totalsIdr = Object.fromEntries(
      PAYMENT_METHODS.map((method) => [
        method,
        sumWhere(payments, "amountIdr", { sessionId, method }),
      ]),
    );
    const expensesIdr = sumWhere(countedExpenses, "amountIdr", { sessionId });
    const movementsIdr = sumWhere(cashMovements, "amountIdr", { sessionId });
    const expectedCashIdr = cashSession.openingIdr + totalsIdr.cash - expensesIdr + movementsIdr;
    const varianceIdr =
      cashSession.status === "closed" ? cashSession.closingCountIdr - expectedCashIdr : null;
    return [
      [
        `cash session ${sessionId} paymentTotalsIdr`,
        { ...cashSession.paymentTotalsIdr },
        totalsIdr,
      ],
      [`cash session ${sessionId} expensesIdr`, cashSession.expensesIdr, expensesIdr],
      [`cash session ${sessionId} movementsIdr`, cashSession.movementsIdr, movementsIdr],
      [`cash session ${sessionId} varianceIdr`, cashSession.varianceIdr, varianceIdr],
      [`cash session ${sessionId} has negative cash`, expectedCashIdr < 0, false],
    ];
  });
}

export const CASH_AREA = {
  collections: ["cashSessions", "cashMovements"],
  visibleCollections: { cashRemainders: "leftAt", cashSessions: "closedAt" },
  operations: [
    {
      command: recordCashMovement,
      weight: 2,
      createInput: createMovementInput,
      listEffects: ({ saveId, input }) => [[`cash movement ${saveId}`, input.amountIdr]],
    },
    { command: closeCashSession, weight: 1, createInput: createClosingInput },
    { command: correctCashCount, weight: 1, createInput: createCountCorrectionInput },
  ],
  listStoredEffects: ({ cashMovements }) =>
    cashMovements
      .filter((movement) => !isDropReturn(movement))
      .map(({ id, amountIdr }) => [`cash movement ${id}`, amountIdr]),
  compareRecords: compareCashSessions,
};
