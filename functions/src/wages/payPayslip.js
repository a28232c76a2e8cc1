import { z } from "zod";
import { DomainError } from "../../../domain/DomainError.js";
import { idSchema, noteSchema } from "../../../domain/fieldSchemas.js";
import { createStaffStamp } from "../../../domain/stamp.js";
import { createSalaryExpenseFields } from "../../../domain/wages/salaryExpense.js";
import { settlePayslip } from "../../../domain/wages/settlement.js";
import { listAdvances } from "../../../domain/wages/wageAccount.js";
import { rangeSchema } from "../../../domain/wages/wageSchemas.js";
import { defineRecoverableWageSave } from "./defineWageSave.js";
import { readPayslipRecords, readWageSettings } from "./readPayslipRecords.js";

const schema = z.object({
  staffId: idSchema,
  range: rangeSchema,
  expectedNetIdr: z.int(),
  expectedCarryOverIdr: z.int(),
  expenseNote: noteSchema,
});

function assertExpectedAmounts({ netIdr, carryOverIdr }, { expectedNetIdr, expectedCarryOverIdr }) {
  if (netIdr === expectedNetIdr && carryOverIdr === expectedCarryOverIdr) return;
  throw new DomainError(
    "wages/amount-changed",
    `netIdr ${netIdr} and carryOverIdr ${carryOverIdr} differ from the expected ${expectedNetIdr} and ${expectedCarryOverIdr}`,
    { netIdr },
  );
}

/** Freezes a payslip and books its net amount. Returns `{ payslipId }`. */
export const payPayslip = defineRecoverableWageSave(
  "payPayslip",
  schema,
  async (transaction, input, owner) => {
    const { saveId: payslipId, staffId, range: chosenRange, expenseNote: note } = input;
    const [staff, settings] = await Promise.all([
      transaction.readStaff(staffId),
      readWageSettings(transaction),
    ]);
    const records = await readPayslipRecords(transaction, { staff, settings, chosenRange });
    const at = new Date();
    const { payslip, account } = settlePayslip(records, {
      payslipId,
      paid: createStaffStamp(owner, at),
    });
    assertExpectedAmounts(payslip, input);

    transaction.create(`payslips/${payslipId}`, payslip);
    transaction.writeAccount(staffId, account);
    for (const { id } of listAdvances(payslip.entries)) {
      transaction.update(`expenses/${id}`, { payslipId });
    }
    if (payslip.expenseId) {
      const details = { amountIdr: payslip.netIdr, note, payslipId };
      transaction.create(
        `expenses/${payslip.expenseId}`,
        createSalaryExpenseFields({ owner, staff }, details, at),
      );
    }
    return { payslipId };
  },
);
