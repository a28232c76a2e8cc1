import { serverTimestamp } from "firebase/firestore";
import { expenseSchema } from "../../domain/expenses/expense.js";
import { parseInput } from "../../domain/fieldSchemas.js";
import { assertBranchAccess, CASHIER_ROLES } from "../../domain/roles.js";
import { callOperation } from "../callOperation.js";
import { getCashSessionReference } from "../cash/queries.js";
import { writeCashSessionTotals } from "../cash/sessionTotals.js";
import { writePhoto } from "../photos.js";
import { runRecoverableSave } from "../saves/saveRecords.js";
import { createAuthorFields } from "../stamps.js";
import { getExpenseReference } from "./queries.js";

/** A null `sessionId` records an expense that was not paid from a cash session. */
export function recordExpense(client, input) {
  const { saveId, branchId, sessionId = null } = input;
  const request = { operation: "recordExpense", input };
  const references = { cashSession: getCashSessionReference(client, sessionId) };

  return runRecoverableSave(client, request, references, (transaction, { cashSession }) => {
    const { photo, ...details } = parseInput(expenseSchema, input);
    assertBranchAccess(client.staff, CASHIER_ROLES, branchId);

    if (sessionId) {
      writeCashSessionTotals(client, transaction, {
        cashSession,
        branchId,
        entryId: saveId,
        calculateTotals: ({ expensesIdr, expenseCount }) => ({
          expensesIdr: expensesIdr + details.amountIdr,
          expenseCount: expenseCount + 1,
        }),
      });
    }
    const expenseReference = getExpenseReference(client, saveId);
    transaction.set(expenseReference, {
      ...details,
      ...createAuthorFields(client),
      branchId,
      sessionId,
      photoPath: photo && writePhoto(client, transaction, expenseReference, photo),
      voided: null,
      voidReason: null,
      date: serverTimestamp(),
    });
  });
}

export function voidExpense(client, { expenseId, reason }) {
  return callOperation(client, "expenses", "voidExpense", { expenseId, reason });
}
