import { onDocumentWritten } from "firebase-functions/v2/firestore";
import { toRecord } from "../../../domain/record.js";
import { applyRecordChange } from "./applyRecordChange.js";

export const summarizeExpense = onDocumentWritten(
  { document: "businesses/{businessId}/expenses/{expenseId}", retry: true },
  async (event) => {
    const previousExpense = toRecord(event.data.before);
    const expense = toRecord(event.data.after);
    // Only the erasure of a business deletes an expense.
    if (!expense) return;

    await applyRecordChange(event, expense, {
      previousRecords: { expenses: previousExpense ? [previousExpense] : [] },
      records: { expenses: [expense] },
    });
  },
);
