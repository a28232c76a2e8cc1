import { DomainError } from "../../../domain/DomainError.js";
import { toEntryResult } from "../../../domain/prepaid/entry.js";
import { planDepositAdjustment } from "../../../domain/prepaid/planCorrections.js";
import { adjustDepositSchema } from "../../../domain/prepaid/prepaidSchemas.js";
import { OWNER_ROLES } from "../../../domain/roles.js";
import { BUSINESS_PATH } from "../../../domain/writes.js";
import { defineOptimisticSave } from "../shared/defineOptimisticSave.js";
import { assertBalanceHolder } from "./readPrepaidRecords.js";

export const adjustDeposit = defineOptimisticSave(
  { operation: "adjustDeposit", schema: adjustDepositSchema, roles: OWNER_ROLES },
  async (input, { staff, read }) => {
    const { branchId, customerId } = input;
    const records = await read({
      business: BUSINESS_PATH,
      branch: `branches/${branchId}`,
      customer: `customers/${customerId}`,
    });
    if (!records.branch) {
      throw new DomainError("branch/not-found", `branchId ${branchId} does not exist`);
    }
    assertBalanceHolder(records.customer, customerId);
    const { entry, writes } = planDepositAdjustment({ ...records, staff }, input, new Date());
    return { writes, result: toEntryResult(entry) };
  },
);
