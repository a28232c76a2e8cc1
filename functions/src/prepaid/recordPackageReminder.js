import { DomainError } from "../../../domain/DomainError.js";
import { packageReminderSchema } from "../../../domain/prepaid/prepaidSchemas.js";
import { CASHIER_ROLES } from "../../../domain/roles.js";
import { planUpdate } from "../../../domain/writes.js";
import { commitOptimistically } from "../shared/commitOptimistically.js";
import { defineOperation } from "../shared/defineOperation.js";

/** Records that a draft was opened, so that no colleague sends the customer another. */
export const recordPackageReminder = defineOperation(
  { schema: packageReminderSchema, roles: CASHIER_ROLES },
  ({ customerId }, { staff }) =>
    commitOptimistically(staff.businessId, async (read) => {
      const path = `customers/${customerId}`;
      const { customer } = await read({ customer: path });
      if (!customer?.prepaid) {
        throw new DomainError("prepaid/not-found", `customerId ${customerId} has no balances`);
      }
      return { writes: [planUpdate(path, { "prepaid.remindedAt": new Date() })] };
    }),
);
