import { serverTimestamp } from "firebase/firestore";
import { getNoon } from "../../domain/businessDate.js";
import { createExpenseFields, expenseSchema } from "../../domain/expenses/expense.js";
import { parseInput } from "../../domain/fieldSchemas.js";
import { assertBranchAccess, CASHIER_ROLES } from "../../domain/roles.js";
import { callOperation } from "../callOperation.js";
import { getCashSessionReference } from "../cash/queries.js";
import { writeCashSessionTotals } from "../cash/sessionTotals.js";
import { writePhoto } from "../photos.js";
import { getBusinessDocument } from "../references.js";
import { runRecoverableSave } from "../saves/saveRecords.js";
import { getExpenseReference } from "./queries.js";

/** Writes an expense, and the totals of `cashSession` when `details.sessionId` names it. */
export function writeExpense(client, transaction, { expenseId, cashSession, photo, ...details }) {
  const { branchId, sessionId, amountIdr } = details;
  assertBranchAccess(client.staff, CASHIER_ROLES, branchId);

  if (sessionId) {
    writeCashSessionTotals(client, transaction, {
      cashSession,
      branchId,
      entryId: expenseId,
      calculateTotals: ({ expensesIdr, expenseCount }) => ({
        expensesIdr: expensesIdr + amountIdr,
        expenseCount: expenseCount + 1,
      }),
    });
  }
  const reference = getExpenseReference(client, expenseId);
  const photoPath = photo && writePhoto(client, transaction, reference, photo);
  transaction.set(
    reference,
    createExpenseFields(client.staff, { ...details, photoPath }, serverTimestamp()),
  );
}

/**
 * A null `sessionId` records an expense that was not paid from a cash session. The rules allow an
 * `earlierDate` only for such an expense, and only to an owner.
 */
export function recordExpense(client, input) {
  const { saveId, branchId, sessionId = null } = input;
  const request = { operation: "recordExpense", input };
  const references = {
    cashSession: getCashSessionReference(client, sessionId),
    branch: input.earlierDate ? getBusinessDocument(client, "branches", branchId) : null,
  };

  return runRecoverableSave(client, request, references, (transaction, { cashSession, branch }) => {
    const { earlierDate, ...details } = parseInput(expenseSchema, input);
    const date = earlierDate ? getNoon(earlierDate, branch.timeZone) : undefined;
    writeExpense(client, transaction, {
      ...details,
      expenseId: saveId,
      branchId,
      sessionId,
      cashSession,
      date,
    });
  });
}

export function voidExpense(client, { expenseId, reason }) {
  return callOperation(client, "expenses", "voidExpense", { expenseId, reason });
}

export function saveExpenseCategory(client, input) {
  return callOperation(client, "expenses", "saveExpenseCategory", input);
}
