import { shiftEditSchema, toShiftTimeFields } from "../../../domain/attendance/shiftCorrection.js";
import { OWNER_ROLES } from "../../../domain/roles.js";
import { defineOperation } from "../shared/defineOperation.js";
import { commitShiftCorrection } from "./shifts.js";

export const editShift = defineOperation(
  { schema: shiftEditSchema, roles: OWNER_ROLES },
  (input, { staff: owner }) =>
    commitShiftCorrection({
      owner,
      kind: "edited",
      input,
      getChanges: (shift) => toShiftTimeFields(input.times, shift),
    }),
);
