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
    const { photo, earlierDate, ...details } = parseInput(expenseSchema, input);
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
    const at = serverTimestamp();
    const photoPath = photo && writePhoto(client, transaction, expenseReference, photo);
    const date = earlierDate ? getNoon(earlierDate, branch.timeZone) : at;
    transaction.set(
      expenseReference,
      createExpenseFields(client.staff, { ...details, branchId, sessionId, photoPath, date }, at),
    );
  });
}

export function voidExpense(client, { expenseId, reason }) {
  return callOperation(client, "expenses", "voidExpense", { expenseId, reason });
}

export function saveExpenseCategory(client, input) {
  return callOperation(client, "expenses", "saveExpenseCategory", input);
}
