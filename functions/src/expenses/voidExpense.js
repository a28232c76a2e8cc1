import { FieldValue } from "firebase-admin/firestore";
import { z } from "zod";
import { DomainError } from "../../../domain/DomainError.js";
import { isExpenseVoidable } from "../../../domain/expenses/expense.js";
import { idSchema, reasonSchema } from "../../../domain/fieldSchemas.js";
import { toRecord } from "../../../domain/record.js";
import { assertBranchAccess, CASHIER_ROLES } from "../../../domain/roles.js";
import { defineOperation } from "../shared/defineOperation.js";
import { firestore, getBusinessReference } from "../shared/firebase.js";

/**
 * Voids an expense. The amount returns to its session while that is open, and afterwards corrects
 * the session's variance. A repeat does nothing.
 */
export const voidExpense = defineOperation(
  { schema: z.object({ expenseId: idSchema, reason: reasonSchema }), roles: CASHIER_ROLES },
  ({ expenseId, reason }, { staff }) =>
    firestore.runTransaction(async (transaction) => {
      const businessReference = getBusinessReference(staff.businessId);
      const expenseReference = businessReference.collection("expenses").doc(expenseId);
      const expense = toRecord(await transaction.get(expenseReference));
      if (!expense) {
        throw new DomainError("expense/not-voidable", `expenseId ${expenseId} does not exist`);
      }
      assertBranchAccess(staff, CASHIER_ROLES, expense.branchId);
      if (expense.voided) return;

      const sessionReference =
        expense.sessionId && businessReference.collection("cashSessions").doc(expense.sessionId);
      const cashSession = sessionReference && toRecord(await transaction.get(sessionReference));
      if (!isExpenseVoidable(expense, cashSession, staff)) {
        throw new DomainError(
          "expense/not-voidable",
          `expense ${expenseId} has a payslip, another author or a closed session`,
        );
      }

      if (cashSession?.status === "open") {
        transaction.update(sessionReference, {
          expensesIdr: cashSession.expensesIdr - expense.amountIdr,
          expenseCount: cashSession.expenseCount - 1,
          lastEntryId: expenseId,
        });
      }
      transaction.update(expenseReference, {
        voided: { staffId: staff.id, staffName: staff.name, at: FieldValue.serverTimestamp() },
        voidReason: reason,
        correctedSessionId: cashSession?.status === "closed" ? cashSession.id : null,
      });
    }),
);
