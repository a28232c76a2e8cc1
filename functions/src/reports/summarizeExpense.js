import { toRecord } from "../../../domain/record.js";
import { defineTrigger } from "../shared/defineTrigger.js";
import { applyRecordChange } from "./applyRecordChange.js";

export const summarizeExpense = defineTrigger(
  { eventType: "written", document: "expenses/{expenseId}" },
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
