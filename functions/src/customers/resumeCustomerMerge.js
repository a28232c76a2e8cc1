import { customerIdSchema } from "../../../domain/customers/customerInputSchemas.js";
import { OWNER_ROLES } from "../../../domain/roles.js";
import { defineOperation } from "../shared/defineOperation.js";
import { completeMerge } from "./completeMerge.js";

export const resumeCustomerMerge = defineOperation(
  { schema: customerIdSchema, roles: OWNER_ROLES },
  ({ customerId }, { staff }) => completeMerge(staff.businessId, customerId),
);
