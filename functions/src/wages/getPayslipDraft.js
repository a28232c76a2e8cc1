import { z } from "zod";
import { idSchema } from "../../../domain/fieldSchemas.js";
import { ALL_ROLES, assertRole, OWNER_ROLES } from "../../../domain/roles.js";
import { createPayslipDraft } from "../../../domain/wages/payslipDraft.js";
import { monthSchema, rangeSchema } from "../../../domain/wages/wageSchemas.js";
import { defineOperation } from "../shared/defineOperation.js";
import { readPayslipRecords, readWageSettings } from "./readPayslipRecords.js";
import { WageTransaction } from "./WageTransaction.js";

const schema = z.object({ staffId: idSchema, month: monthSchema, range: rangeSchema.nullish() });

async function readDraft(transaction, { staffId, month, range: chosenRange }) {
  const [staff, settings] = await Promise.all([
    transaction.readStaff(staffId),
    readWageSettings(transaction),
  ]);
  const records = await readPayslipRecords(transaction, { staff, settings, month, chosenRange });
  return { draft: records && createPayslipDraft(records) };
}

/** Returns `{ draft }` for `range`, or else for `month`. It is null when that has no unpaid date. */
export const getPayslipDraft = defineOperation({ schema, roles: ALL_ROLES }, (input, { staff }) => {
  if (input.staffId !== staff.id) assertRole(staff, OWNER_ROLES);
  return WageTransaction.run(staff.businessId, (transaction) => readDraft(transaction, input), {
    readOnly: true,
  });
});
