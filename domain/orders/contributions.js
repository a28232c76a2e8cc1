import { toHundredths } from "../quantity.js";
import {
  createContribution,
  createStaffActivity,
  listPeriodContributions,
  listPrivateContributions,
} from "../reports/contributions.js";
import { getReportedServiceId, isWellFormedLine } from "../reports/orderLines.js";
import { formatEntryKey } from "../reports/totals.js";
import { listWorkContributions } from "../wages/contributions.js";
import { OPEN_STATUSES } from "./orderStatus.js";
import { listStageLines, WORK_STAGES } from "./workCredits.js";

function listSalesActivities(order) {
  const { status, originBranchId: branchId, createdAt: at, lines, totalIdr } = order;
  if (status === "cancelled" || order.isOpeningDebt) return [];
  const lineActivities = lines.filter(isWellFormedLine).map((line) => {
    const key = formatEntryKey({ id: getReportedServiceId(line), unit: line.unit });
    const totals = { qtyHundredths: toHundredths(line.qty), subtotalIdr: line.subtotalIdr };
    return { branchId, at, totals: { services: { [key]: totals } }, names: { [key]: line.name } };
  });
  return [
    { branchId, at, totals: { salesIdr: totalIdr, orderCount: 1 } },
    createStaffActivity(branchId, order.timeline.received, { orderCount: 1 }),
    ...lineActivities,
  ];
}

// Work that was done counts even if the order is cancelled afterwards.
function listStageActivities({ lines, workCredits }) {
  const stageCredits = Object.entries(workCredits).filter(([task]) => WORK_STAGES.includes(task));
  return stageCredits.flatMap(([stage, credit]) =>
    listStageLines({ lines: lines.filter(isWellFormedLine) }, stage).map(({ unit, measuredQty }) =>
      createStaffActivity(credit.branchId, credit, {
        workHundredths: { [stage]: { [unit]: toHundredths(measuredQty) } },
      }),
    ),
  );
}

function listOpenWorkContributions({ branchId, status, balanceIdr }) {
  const statusCounts = OPEN_STATUSES.includes(status) ? { [status]: 1 } : {};
  const receivables = balanceIdr > 0 ? { balanceIdr, orderCount: 1 } : {};
  return [
    createContribution("statusCounts", { branchId, totals: statusCounts }),
    createContribution("receivables", { branchId, totals: receivables }),
  ];
}

export function listOrderContributions(order, lookups) {
  return [
    ...listSalesActivities(order).flatMap((activity) => listPeriodContributions(activity, lookups)),
    // A person's quantities determine their piece-rate pay.
    ...listStageActivities(order).flatMap((activity) =>
      listPrivateContributions(activity, lookups),
    ),
    ...listWorkContributions(order, lookups),
    ...listOpenWorkContributions(order),
  ];
}
