import { serverTimestamp } from "firebase/firestore";
import { DomainError } from "../../domain/DomainError.js";
import { expenseSchema } from "../../domain/expenses/expense.js";
import { parseInput, reasonSchema } from "../../domain/fieldSchemas.js";
import { assertSameInput } from "../../domain/idempotency.js";
import { assertBranchAccess, CASHIER_ROLES } from "../../domain/roles.js";
import { getCashSessionReference } from "../cash/queries.js";
import { writeCashSessionTotals } from "../orders/writes.js";
import { writePhoto } from "../photos.js";
import { runSave } from "../runSave.js";
import { createAuthorFields, createStamp } from "../stamps.js";
import { getExpenseReference } from "./queries.js";

function getReferences(client, expenseId, sessionId) {
  return {
    expense: getExpenseReference(client, expenseId),
    cashSession: getCashSessionReference(client, sessionId),
  };
}

/** `sign` is 1 to add `expense` to its session, and -1 to remove it. */
function writeExpenseTotals(client, transaction, { cashSession, expense, sign }) {
  writeCashSessionTotals(client, transaction, {
    cashSession,
    branchId: expense.branchId,
    entryId: expense.id,
    calculateTotals: ({ expensesIdr, expenseCount }) => ({
      expensesIdr: expensesIdr + sign * expense.amountIdr,
      expenseCount: expenseCount + sign,
    }),
  });
}

/** A null `sessionId` records an expense that was not paid from a cash session. */
export function recordExpense(client, { expenseId, branchId, sessionId = null, ...input }) {
  const references = getReferences(client, expenseId, sessionId);

  return runSave(client, references, (transaction, { expense: savedExpense, cashSession }) => {
    const { photo, ...details } = parseInput(expenseSchema, input);
    if (savedExpense) {
      assertSameInput(savedExpense, { ...details, branchId, sessionId });
      return;
    }
    assertBranchAccess(client.staff, CASHIER_ROLES, branchId);

    if (sessionId) {
      writeExpenseTotals(client, transaction, {
        cashSession,
        expense: { id: expenseId, branchId, ...details },
        sign: 1,
      });
    }
    transaction.set(references.expense, {
      ...details,
      ...createAuthorFields(client),
      branchId,
      sessionId,
      photoPath: photo && writePhoto(client, transaction, references.expense, photo),
      voided: null,
      voidReason: null,
      date: serverTimestamp(),
    });
  });
}

/** Voids the stored `expense`, which must be the user's own. */
export function voidExpense(client, { expense: { id: expenseId, sessionId }, reason }) {
  const references = getReferences(client, expenseId, sessionId);

  return runSave(client, references, (transaction, { expense, cashSession }) => {
    if (expense.voided) return;
    if (expense.staffId !== client.staff.id || cashSession?.status === "closed") {
      throw new DomainError(
        "expense/not-voidable",
        `expense ${expenseId} has another author or a closed session`,
      );
    }
    if (sessionId) writeExpenseTotals(client, transaction, { cashSession, expense, sign: -1 });
    transaction.update(references.expense, {
      voided: createStamp(client),
      voidReason: parseInput(reasonSchema, reason),
    });
  });
}
