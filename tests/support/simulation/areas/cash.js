import {
  closeCashSession,
  openCashSession,
  recordCashMovement,
} from "../../../../data/cash/commands.js";
import { PAYMENT_METHODS } from "../../../../domain/payments/payment.js";
import { createId } from "../../clients.js";
import { REASON } from "../choices.js";
import { sumWhere } from "../sumWhere.js";

/** Runs whenever a device has no open session, so it has no weight. */
export const OPENING_OPERATION = {
  command: openCashSession,
  createInput: ({ branch }) => ({ sessionId: createId(), branchId: branch.id, openingIdr: 100000 }),
};

function createMovementInput({ random, sessionId }) {
  return { sessionId, amountIdr: random.nextInteger(-150, 100) * 1000, reason: REASON };
}

function createClosingInput({ random, sessionId }) {
  return { sessionId, closingCountIdr: random.nextInteger(0, 900) * 500 };
}

function compareCashSessions({ cashSessions, payments, expenses, cashMovements }) {
  return cashSessions.flatMap(({ id: sessionId, ...cashSession }) => {
    const totalsIdr = Object.fromEntries(
      PAYMENT_METHODS.map((method) => [
        method,
        sumWhere(payments, "amountIdr", { sessionId, method }),
      ]),
    );
    const expensesIdr = sumWhere(expenses, "amountIdr", { sessionId, voided: null });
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
  operations: [
    {
      command: recordCashMovement,
      weight: 2,
      createInput: createMovementInput,
      listEffects: ({ saveId, input }) => [[`cash movement ${saveId}`, input.amountIdr]],
    },
    { command: closeCashSession, weight: 1, createInput: createClosingInput },
  ],
  listStoredEffects: ({ cashMovements }) =>
    cashMovements.map(({ id, amountIdr }) => [`cash movement ${id}`, amountIdr]),
  compareRecords: compareCashSessions,
};
