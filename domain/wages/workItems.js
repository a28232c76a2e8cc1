// A task is a key of an order's `workCredits`. A work item is what has one piece rate: a stage in
// one unit, or a delivery. Its quantities are integer hundredths.
import { DELIVERY_KINDS } from "../deliveries/delivery.js";
import { listStageLines, WORK_STAGES } from "../orders/workCredits.js";
import { SERVICE_UNITS, toHundredths } from "../quantity.js";
import { isWellFormedLine } from "../reports/orderLines.js";
import { sumTotals } from "../reports/totals.js";

export const WORK_TASKS = [...WORK_STAGES, ...DELIVERY_KINDS];
export const RATE_GROUPS = [...WORK_STAGES, "delivery"];
export const WORK_ITEMS = RATE_GROUPS.flatMap(listGroupItems);

function formatWorkItem(stage, unit) {
  return `${stage}_${unit}`;
}

export function listGroupItems(group) {
  return group === "delivery" ? [group] : SERVICE_UNITS.map((unit) => formatWorkItem(group, unit));
}

/** Returns undefined for an item that is counted instead of measured. */
export function getItemUnit(item) {
  return item.split("_")[1];
}

/** Returns the hundredths of each item that `task` of `order` counts as. */
export function measureTask(order, task) {
  if (DELIVERY_KINDS.includes(task)) return { delivery: toHundredths(1) };
  const lines = listStageLines({ lines: order.lines.filter(isWellFormedLine) }, task);
  return sumTotals(
    lines.map(({ unit, measuredQty }) => ({
      [formatWorkItem(task, unit)]: toHundredths(measuredQty),
    })),
  );
}

export function listPieceRateStages(ratesIdr) {
  return WORK_STAGES.filter((stage) => listGroupItems(stage).some((item) => ratesIdr[item] > 0));
}
