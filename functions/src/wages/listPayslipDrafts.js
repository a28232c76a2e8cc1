import { z } from "zod";
import { OWNER_ROLES } from "../../../domain/roles.js";
import { createPayslipDraft, isListedDraft } from "../../../domain/wages/payslipDraft.js";
import { monthSchema } from "../../../domain/wages/wageSchemas.js";
import { defineOperation } from "../shared/defineOperation.js";
import { readPayslipRecords, readWageSettings } from "./readPayslipRecords.js";
import { WageTransaction } from "./WageTransaction.js";

async function readListedDraft(transaction, request) {
  const records = await readPayslipRecords(transaction, request);
  const draft = records && createPayslipDraft(records);
  return draft && isListedDraft(draft, records) ? draft : null;
}

async function readDrafts(transaction, month) {
  const [staffList, settings] = await Promise.all([
    transaction.listCollection("staff"),
    readWageSettings(transaction),
  ]);
  const drafts = await Promise.all(
    staffList
      .sort((first, second) => first.name.localeCompare(second.name))
      .map((staff) => readListedDraft(transaction, { staff, settings, month })),
  );
  return { drafts: drafts.filter(Boolean) };
}

/** Returns `{ drafts }`: one for each staff member with unpaid dates in `month`. */
export const listPayslipDrafts = defineOperation(
  { schema: z.object({ month: monthSchema }), roles: OWNER_ROLES },
  ({ month }, { staff }) =>
    WageTransaction.run(staff.businessId, (transaction) => readDrafts(transaction, month), {
      readOnly: true,
    }),
);
