import { assertComplaintAccess } from "../../../domain/complaints/complaint.js";
import { createRewashOrderSchema, planRewash } from "../../../domain/complaints/rewash.js";
import { CASHIER_ROLES } from "../../../domain/roles.js";
import { defineOptimisticSave } from "../shared/defineOptimisticSave.js";
import { readOrderRecords } from "./readOrderRecords.js";

export const createRewashOrder = defineOptimisticSave(
  { operation: "createRewashOrder", schema: createRewashOrderSchema, roles: CASHIER_ROLES },
  async (input, context) => {
    const { complaint } = await context.read({ complaint: `complaints/${input.complaintId}` });
    assertComplaintAccess(context.staff, complaint);
    const records = await readOrderRecords(context, complaint.orderId, {
      branch: `branches/${complaint.branchId}`,
      counter: `orderCounters/${complaint.branchId}`,
    });
    const { rewashOrder, writes } = planRewash({ ...records, complaint }, input, new Date());
    return { writes, result: rewashOrder };
  },
);
