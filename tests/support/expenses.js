import { recordExpense } from "../../data/expenses/commands.js";
import { createId } from "./clients.js";

/** Returns the id of a new expense, Rp5.000 for gas in the client's branch by default. */
export async function addExpense(client, fields) {
  const expenseId = createId();
  const defaults = { branchId: client.staff.branchId, category: "gas", amountIdr: 5000 };
  await recordExpense(client, { ...defaults, ...fields, saveId: expenseId });
  return expenseId;
}
