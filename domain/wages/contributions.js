// A staff member's work, in all branches. A `workYear` summary has `totals.dates[date][item]`, for
// payslips. A `workDay` summary has `totals.orders[orderId][task][item]`, and names each order's code.
import { getBusinessDate } from "../businessDate.js";
import { measureTask } from "./workItems.js";

export function formatWorkSummaryId(kind, staffId, period) {
  return `${staffId}_${kind}_${period}`;
}

function createWorkContribution(kind, { staffId, at }, fields) {
  return {
    id: formatWorkSummaryId(kind, staffId, fields.period),
    kind,
    branchId: null,
    staffId,
    at,
    ...fields,
  };
}

/** Work counts whatever the order's status, and however the order is paid. */
export function listWorkContributions(order, lookups) {
  return Object.entries(order.workCredits).flatMap(([task, credit]) => {
    const date = getBusinessDate(credit.at, lookups.getTimeZone(credit.branchId));
    const [year] = date.split("-");
    const quantities = measureTask(order, task);
    return [
      createWorkContribution("workYear", credit, {
        period: year,
        totals: { dates: { [date]: quantities } },
      }),
      createWorkContribution("workDay", credit, {
        period: date,
        totals: { orders: { [order.id]: { [task]: quantities } } },
        names: { [order.id]: order.code },
      }),
    ];
  });
}
