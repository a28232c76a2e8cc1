import { toEntryResult } from "../../../domain/prepaid/entry.js";
import { planTopUp } from "../../../domain/prepaid/planSale.js";
import { topUpDepositSchema } from "../../../domain/prepaid/prepaidSchemas.js";
import { CASHIER_ROLES } from "../../../domain/roles.js";
import { defineOptimisticSave } from "../shared/defineOptimisticSave.js";
import { readReceiptRecords } from "./readPrepaidRecords.js";

export const topUpDeposit = defineOptimisticSave(
  { operation: "topUpDeposit", schema: topUpDepositSchema, roles: CASHIER_ROLES },
  async (input, context) => {
    const records = await readReceiptRecords(context, input);
    const { entry, writes } = planTopUp(records, input, new Date());
    return { writes, result: toEntryResult(entry) };
  },
);
