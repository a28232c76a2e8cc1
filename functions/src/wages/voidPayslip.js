import { z } from "zod";
import { DomainError } from "../../../domain/DomainError.js";
import { idSchema, reasonSchema } from "../../../domain/fieldSchemas.js";
import { createStaffStamp } from "../../../domain/stamp.js";
import { reversePayslip } from "../../../domain/wages/settlement.js";
import { listAdvances } from "../../../domain/wages/wageAccount.js";
import { defineWageSave } from "./defineWageSave.js";

const schema = z.object({ payslipId: idSchema, reason: reasonSchema });

/** Voids a payslip and its expense. Its dates and entries become unpaid. A repeat does nothing. */
export const voidPayslip = defineWageSave(
  schema,
  async (transaction, { payslipId, reason }, owner) => {
    const payslip = await transaction.read(`payslips/${payslipId}`);
    if (!payslip) throw new DomainError("input/invalid", `payslipId ${payslipId} does not exist`);
    if (payslip.voided) return;

    const account = await transaction.readAccount(payslip.staffId);
    const voidFields = { voided: createStaffStamp(owner, new Date()), voidReason: reason };
    transaction.writeAccount(payslip.staffId, reversePayslip(account, payslip));
    transaction.update(`payslips/${payslipId}`, { ...voidFields, status: "voided" });
    for (const { id } of listAdvances(payslip.entries)) {
      transaction.update(`expenses/${id}`, { payslipId: null });
    }
    if (payslip.expenseId) transaction.update(`expenses/${payslip.expenseId}`, voidFields);
  },
);
