import { sumTotals } from "../reports/totals.js";
import { WORK_TASKS } from "./workItems.js";

function listDayRows({ period: date, totals, names }) {
  const orders = Object.entries(sumTotals([totals.orders])).sort(([firstId], [secondId]) =>
    names[firstId].localeCompare(names[secondId]),
  );
  return WORK_TASKS.flatMap((task) =>
    orders
      .filter(([, tasks]) => task in tasks)
      .map(([orderId, tasks]) => ({
        id: `${orderId}-${task}`,
        date,
        orderId,
        orderCode: names[orderId],
        task,
        quantities: tasks[task],
      })),
  );
}

/** Returns a row for each task of each order in the `workDay` summaries. */
export function listWorkRows(summaries) {
  return summaries.flatMap(listDayRows);
}

export function sumWorkRows(rows) {
  return sumTotals(rows.map(({ quantities }) => quantities));
}
