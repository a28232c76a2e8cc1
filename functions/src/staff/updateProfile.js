import { profileSchema } from "../../../domain/account/account.js";
import { ALL_ROLES } from "../../../domain/roles.js";
import { defineOperation } from "../shared/defineOperation.js";
import { getStaffCollection } from "./staffRecords.js";

export const updateProfile = defineOperation(
  { schema: profileSchema, roles: ALL_ROLES },
  async ({ name }, { staff }) => {
    await getStaffCollection(staff.businessId).doc(staff.id).update({ name });
  },
);
