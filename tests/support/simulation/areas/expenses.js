import { recordExpense, voidExpense } from "../../../../data/expenses/commands.js";
import { pickRecent, REASON } from "../choices.js";

function createExpenseInput({ random, branch, sessionId }) {
  return {
    branchId: branch.id,
    sessionId: random.pickItem([sessionId, sessionId, null]),
    category: "gas",
    amountIdr: random.nextInteger(1, 150) * 1000,
  };
}

function createVoidInput(context) {
  const expense = pickRecent(context, "expenses", ({ branchId }) => branchId === context.branch.id);
  return expense && { expenseId: expense.id, reason: REASON };
}

export const EXPENSES_AREA = {
  collections: ["expenses"],
  visibleCollections: { expenses: "date" },
  operations: [
    {
      command: recordExpense,
      weight: 2,
      createInput: createExpenseInput,
      listEffects: ({ saveId, input }) => [[`expense ${saveId}`, input.amountIdr]],
    },
    { command: voidExpense, weight: 1, createInput: createVoidInput },
  ],
  listStoredEffects: ({ expenses }) =>
    expenses.map(({ id, amountIdr }) => [`expense ${id}`, amountIdr]),
};
