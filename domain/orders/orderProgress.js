import { getStatusSequence, IRONING_STATUSES, WASHING_STATUSES } from "./orderStatus.js";

const STEP_STATUSES = [["received"], WASHING_STATUSES, IRONING_STATUSES, ["ready"], ["delivered"]];

/**
 * Returns `{ status, isReached, isCurrent }` for each step that `order` requires or has been in.
 * A step is named by its first status.
 */
export function listProgressSteps(order) {
  const isVisited = (statuses) => statuses.some((status) => status in order.timeline);
  const steps = STEP_STATUSES.filter(
    (statuses) => isVisited(statuses) || getStatusSequence(order).includes(statuses[0]),
  );
  const lastVisitedIndex = steps.findLastIndex(isVisited);

  return steps.map((statuses, index) => ({
    status: statuses[0],
    isReached: index <= lastVisitedIndex,
    isCurrent: statuses.includes(order.status),
  }));
}
