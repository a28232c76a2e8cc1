import { getBusinessDate, getNoon } from "../../../domain/businessDate.js";
import { DomainError } from "../../../domain/DomainError.js";
import { noteSchema } from "../../../domain/fieldSchemas.js";
import { createSalaryExpenseFields } from "../../../domain/wages/salaryExpense.js";
import { addEntry } from "../../../domain/wages/wageAccount.js";
import { cashAdvanceSchema } from "../../../domain/wages/wageSchemas.js";
import { defineRecoverableWageSave } from "./defineWageSave.js";

const schema = cashAdvanceSchema.extend({ expenseNote: noteSchema });

/** Books an advance as a salary expense, for a payslip to deduct. */
export const giveCashAdvance = defineRecoverableWageSave(
  "giveCashAdvance",
  schema,
  async (transaction, input, owner) => {
    const { saveId: id, staffId, amountIdr, note, earlierDate, expenseNote } = input;
    const [staff, account] = await Promise.all([
      transaction.readStaff(staffId),
      transaction.readAccount(staffId),
    ]);
    const { timeZone } = await transaction.read(`branches/${staff.branchId}`);
    const at = new Date();
    const today = getBusinessDate(at, timeZone);
    if (earlierDate && earlierDate >= today) {
      throw new DomainError("date/invalid", `earlierDate ${earlierDate} is not before ${today}`);
    }

    const entry = { id, kind: "advance", amountIdr, note, date: earlierDate ?? today };
    const details = {
      amountIdr,
      note: expenseNote,
      date: earlierDate ? getNoon(earlierDate, timeZone) : at,
    };
    transaction.writeAccount(staffId, addEntry(account, entry));
    transaction.create(`expenses/${id}`, createSalaryExpenseFields({ owner, staff }, details, at));
  },
);
