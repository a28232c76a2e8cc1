import { mergeCustomersSchema } from "../../../domain/customers/customerInputSchemas.js";
import { planMergeStart } from "../../../domain/customers/planCustomerMerge.js";
import { OWNER_ROLES } from "../../../domain/roles.js";
import { commitOptimistically } from "../shared/commitOptimistically.js";
import { defineOperation } from "../shared/defineOperation.js";
import { completeMerge } from "./completeMerge.js";

/** A repeated call continues the merge, or does nothing once it is complete. */
export const mergeCustomers = defineOperation(
  { schema: mergeCustomersSchema, roles: OWNER_ROLES },
  async (input, { staff }) => {
    const { customerId, duplicateId } = input;
    await commitOptimistically(staff.businessId, async (read) => {
      const records = await read({
        customer: `customers/${customerId}`,
        duplicate: `customers/${duplicateId}`,
      });
      const { mergedIntoId, phone } = records.duplicate ?? {};
      if (mergedIntoId === customerId) return { writes: [] };
      // The plan can update this lookup, which needs its update time.
      if (phone) await read({ phoneLookup: `customerPhones/${phone}` });
      return { writes: planMergeStart({ ...records, staff }, input, new Date()) };
    });
    await completeMerge(staff.businessId, customerId);
  },
);
