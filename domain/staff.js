import { z } from "zod";
import { ACCESS_CODE_LENGTH } from "./accessCode.js";
import { codeSchema, idSchema, nameSchema } from "./fieldSchemas.js";
import { ALL_ROLES } from "./roles.js";

export const assignmentSchema = z.object({
  role: z.enum(ALL_ROLES, "field/required"),
  branchId: idSchema,
});

export const staffAccessSchema = assignmentSchema.extend({ active: z.boolean() });

export const inviteRedemptionSchema = z.object({
  code: codeSchema.length(ACCESS_CODE_LENGTH, "invite/invalid-length"),
  name: nameSchema,
});

export function isActiveOwner(staff) {
  return staff?.active === true && staff.role === "owner";
}

/** Former staff left the business or deleted their account, so only a new invite restores them. */
export function isFormerStaff(staff) {
  return Boolean(staff.leftAt);
}
