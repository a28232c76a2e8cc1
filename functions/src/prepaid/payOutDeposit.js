import { toEntryResult } from "../../../domain/prepaid/entry.js";
import { planPayout } from "../../../domain/prepaid/planCorrections.js";
import { payOutDepositSchema } from "../../../domain/prepaid/prepaidSchemas.js";
import { OWNER_ROLES } from "../../../domain/roles.js";
import { defineOptimisticSave } from "../shared/defineOptimisticSave.js";
import { readReceiptRecords } from "./readPrepaidRecords.js";

export const payOutDeposit = defineOptimisticSave(
  { operation: "payOutDeposit", schema: payOutDepositSchema, roles: OWNER_ROLES },
  async (input, context) => {
    const records = await readReceiptRecords(context, input);
    const { entry, writes } = planPayout(records, input, new Date());
    return { writes, result: toEntryResult(entry) };
  },
);
