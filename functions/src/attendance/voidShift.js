import { shiftVoidSchema } from "../../../domain/attendance/shiftCorrection.js";
import { OWNER_ROLES } from "../../../domain/roles.js";
import { defineOperation } from "../shared/defineOperation.js";
import { commitShiftCorrection } from "./shifts.js";

export const voidShift = defineOperation(
  { schema: shiftVoidSchema, roles: OWNER_ROLES },
  (input, { staff: owner }) =>
    commitShiftCorrection({ owner, kind: "voided", input, getChanges: () => ({ isVoided: true }) }),
);
