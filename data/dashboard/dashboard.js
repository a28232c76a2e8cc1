import { getCountFromServer, limit, query, where } from "firebase/firestore";
import { getBusinessDate, getPeriodRange } from "../../domain/businessDate.js";
import {
  DASHBOARD_COUNT_LIMIT,
  DASHBOARD_LOW_STOCK_LIMIT,
  DASHBOARD_TRANSFER_LIMIT,
} from "../../domain/dashboard/dashboard.js";
import { IN_PROGRESS_STATUSES } from "../../domain/orders/orderStatus.js";
import { queryOpenCashSessions } from "../cash/queries.js";
import { queryLowStockItems } from "../equipment/stock.js";
import { whereEqualUnlessNull } from "../queryConstraints.js";
import { getBusinessCollection } from "../references.js";
import { queryPendingTransfers } from "../transfers/queries.js";

async function countUnfinishedOrders(client, branchId, ...dueConstraints) {
  const snapshot = await getCountFromServer(
    query(
      getBusinessCollection(client, "orders"),
      ...whereEqualUnlessNull("branchId", branchId),
      where("status", "in", IN_PROGRESS_STATUSES),
      ...dueConstraints,
      limit(DASHBOARD_COUNT_LIMIT),
    ),
  );
  return snapshot.data().count;
}

/** Returns `{ overdue, dueToday }`: the unfinished orders due before `now`, and later that day. */
export async function countDueOrders(client, { branchId, timeZone, now }) {
  const { end } = getPeriodRange(getBusinessDate(now, timeZone), timeZone);
  const [overdue, dueToday] = await Promise.all([
    countUnfinishedOrders(client, branchId, where("dueAt", "<", now)),
    countUnfinishedOrders(client, branchId, where("dueAt", ">=", now), where("dueAt", "<", end)),
  ]);
  return { overdue, dueToday };
}

export function queryDashboardSessions(client, { branchId, maxCount }) {
  return query(queryOpenCashSessions(client, { branchId }), limit(maxCount));
}

export function queryDashboardLowStock(client, { branchId }) {
  return query(queryLowStockItems(client, { branchId }), limit(DASHBOARD_LOW_STOCK_LIMIT));
}

export function queryDashboardTransfers(client, { branchId }) {
  return queryPendingTransfers(client, {
    direction: "incoming",
    branchId,
    maxCount: DASHBOARD_TRANSFER_LIMIT,
  });
}

export function queryAnyRecords(client, { collection, maxCount }) {
  // Imported debts must not end the set-up, as the first sale does.
  const constraints = collection === "orders" ? [where("isOpeningDebt", "==", false)] : [];
  return query(getBusinessCollection(client, collection), ...constraints, limit(maxCount));
}
