// An order's `workCredits` maps each completed stage to `{ staffId, staffName, at, branchId }`.
import { createStaffStamp } from "../stamp.js";
import { getNextStatus, getStatusSequence, isStatusAfter } from "./orderStatus.js";

/** The status that completes each stage. */
export const STAGE_END_STATUSES = { washing: "washed", ironing: "ironed", packing: "ready" };
export const WORK_STAGES = Object.keys(STAGE_END_STATUSES);

/** Returns whether `order` is beyond `stage`, whether it completed or skipped it. */
export function hasPassedStage(order, stage) {
  return !isStatusAfter(STAGE_END_STATUSES[stage], order.status);
}

/** Returns the stages that `order` completes by advancing to `targetStatus`. */
export function listCompletedStages(order, targetStatus = getNextStatus(order)) {
  return WORK_STAGES.filter(
    (stage) =>
      getStatusSequence(order).includes(STAGE_END_STATUSES[stage]) &&
      !hasPassedStage(order, stage) &&
      hasPassedStage({ status: targetStatus }, stage),
  );
}

/** Returns the lines whose `measuredQty` counts as work in `stage`. */
export function listStageLines({ lines }, stage) {
  if (stage === "washing") return lines.filter((line) => line.requiresWashing);
  if (stage === "ironing") return lines.filter((line) => line.requiresIroning);
  return lines;
}

export function createWorkCredit(worker, branchId, at) {
  return { ...createStaffStamp(worker, at), branchId };
}
