import { planReopening, reopenComplaintSchema } from "../../../domain/complaints/complaint.js";
import { CASHIER_ROLES } from "../../../domain/roles.js";
import { commitOptimistically } from "../shared/commitOptimistically.js";
import { defineOperation } from "../shared/defineOperation.js";

export const reopenComplaint = defineOperation(
  { schema: reopenComplaintSchema, roles: CASHIER_ROLES },
  (input, { staff }) =>
    commitOptimistically(staff.businessId, async (read) => {
      const { complaint } = await read({ complaint: `complaints/${input.complaintId}` });
      return { writes: planReopening({ staff, complaint }, input, new Date()) };
    }),
);
