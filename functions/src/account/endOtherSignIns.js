import { z } from "zod";
import { ALL_ROLES } from "../../../domain/roles.js";
import { defineOperation } from "../shared/defineOperation.js";
import { getStaffCollection } from "../staff/staffRecords.js";
import { assertRecentSignIn } from "./assertRecentSignIn.js";

/** Ends the caller's earlier email sign-ins, whose ID tokens outlast a password change by an hour. */
export const endOtherSignIns = defineOperation(
  { schema: z.object({}), roles: ALL_ROLES, allowsPin: false },
  async (_, { token, staff }) => {
    assertRecentSignIn(token);
    await getStaffCollection(staff.businessId)
      .doc(staff.id)
      .update({ minAuthTime: token.auth_time });
  },
);
