import { getCountFromServer, limit, query, where } from "firebase/firestore";
import {
  DASHBOARD_COUNT_LIMIT,
  DASHBOARD_LOW_STOCK_LIMIT,
  DASHBOARD_TRANSFER_LIMIT,
} from "../../domain/dashboard/dashboard.js";
import { IN_PROGRESS_STATUSES } from "../../domain/orders/orderStatus.js";
import { queryOpenCashSessions } from "../cash/queries.js";
import { queryLowStockItems, queryStockItems } from "../equipment/stock.js";
import { whereEqualUnlessNull } from "../queryConstraints.js";
import { getBusinessCollection } from "../references.js";
import { queryPendingTransfers } from "../transfers/queries.js";

async function countRecords(recordQuery) {
  const snapshot = await getCountFromServer(query(recordQuery, limit(DASHBOARD_COUNT_LIMIT)));
  return snapshot.data().count;
}

export function countOverdueOrders(client, branchId) {
  return countRecords(
    query(
      getBusinessCollection(client, "orders"),
      ...whereEqualUnlessNull("branchId", branchId),
      where("status", "in", IN_PROGRESS_STATUSES),
      where("dueAt", "<", new Date()),
    ),
  );
}

export function countStockItems(client, branchId) {
  return countRecords(queryStockItems(client, { branchId }));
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
  return query(getBusinessCollection(client, collection), limit(maxCount));
}
