import { z } from "zod";
import { DomainError } from "../DomainError.js";
import { idSchema, noteSchema, reasonSchema } from "../fieldSchemas.js";
import { assertBranchAccess, CASHIER_ROLES } from "../roles.js";
import { createStaffStamp } from "../stamp.js";
import { planUpdate } from "../writes.js";

export const UNRESOLVED_STATUSES = ["open", "in_progress"];
export const COMPLAINT_STATUSES = [...UNRESOLVED_STATUSES, "resolved"];
export const COMPLAINT_OUTCOMES = ["rewashed", "returned", "compensated", "explained"];

export const complaintSchema = z.object({ text: reasonSchema });

export const resolutionSchema = z.object({
  outcome: z.enum(COMPLAINT_OUTCOMES, "complaint/outcome-required"),
  outcomeNote: noteSchema.default(""),
});

export const reopenComplaintSchema = z.object({ complaintId: idSchema, reason: reasonSchema });

/** A round is a complaint's handling from its opening, or reopening, to its outcome. */
export function createRoundFields(stamp, reopenReason = null) {
  return {
    timeline: { open: stamp },
    reopenReason,
    outcome: null,
    outcomeNote: "",
    rewashOrder: null,
  };
}

function toRound({ timeline, reopenReason, outcome, outcomeNote, rewashOrder }) {
  return { timeline, reopenReason, outcome, outcomeNote, rewashOrder };
}

/** Oldest first, ending with the current one. */
export function listRounds(complaint) {
  return [...complaint.previousRounds, toRound(complaint)];
}

export function assertComplaintAccess(staff, complaint) {
  if (!complaint) throw new DomainError("input/invalid", "complaintId does not exist");
  assertBranchAccess(staff, CASHIER_ROLES, complaint.branchId);
}

export function assertUnresolved({ id, status }) {
  if (status !== "resolved") return;
  throw new DomainError("complaint/already-resolved", `complaint ${id} is resolved`);
}

export function planReopening({ staff, complaint }, { reason }, at) {
  assertComplaintAccess(staff, complaint);
  if (complaint.status !== "resolved") {
    if (complaint.reopenReason === reason) return [];
    throw new DomainError(
      "complaint/already-open",
      `complaint ${complaint.id} is ${complaint.status}`,
    );
  }
  return [
    planUpdate(`complaints/${complaint.id}`, {
      status: "open",
      previousRounds: listRounds(complaint),
      ...createRoundFields(createStaffStamp(staff, at), reason),
    }),
  ];
}
