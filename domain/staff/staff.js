import { z } from "zod";
import { ACCESS_CODE_LENGTH } from "../accessCode.js";
import { codeSchema, idSchema, nameSchema } from "../fieldSchemas.js";
import { getFirstName } from "../personName.js";
import { ALL_ROLES } from "../roles.js";
import { PIN_ROLES, pinSchema } from "./pin.js";

export const assignmentSchema = z.object({
  role: z.enum(ALL_ROLES, "field/required"),
  branchId: idSchema,
});

export const staffAccessSchema = assignmentSchema.extend({ active: z.boolean() });

export const newStaffSchema = z.object({
  name: nameSchema,
  role: z.enum(PIN_ROLES, "pin/owner"),
  branchId: idSchema,
  pin: pinSchema,
});

export function getAccess({ role, branchId, active }) {
  return { role, branchId, active };
}

export function hasSameAccess(first, second) {
  return Object.entries(getAccess(first)).every(([field, value]) => second[field] === value);
}

// WhatsApp copies only whole messages. In an invite's message, the code follows every name.
function extractInviteCode(text) {
  return text.match(/\b[A-Z\d]{4}-[A-Z\d]{4}\b/g)?.at(-1) ?? text;
}

export const inviteRedemptionSchema = z.object({
  code: z
    .string()
    .overwrite(extractInviteCode)
    .pipe(codeSchema.length(ACCESS_CODE_LENGTH, "invite/invalid-length")),
  name: nameSchema,
});

export function isActiveOwner(staff) {
  return staff?.active === true && staff.role === "owner";
}

/** Former staff left the business or deleted their account, so only a new invite restores them. */
export function isFormerStaff(staff) {
  return Boolean(staff.leftAt);
}

/** Returns the first name of `staff`, or the whole name when that would be ambiguous in `staffList`. */
export function getShortName(staff, staffList) {
  const firstName = getFirstName(staff.name);
  const namesakes = staffList.filter(
    (other) => getFirstName(other.name).toLowerCase() === firstName.toLowerCase(),
  );
  return namesakes.length > 1 ? staff.name : firstName;
}
