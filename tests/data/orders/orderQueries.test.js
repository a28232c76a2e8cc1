import {
  queryOrders,
  queryOrdersBySearchToken,
  queryWorkers,
} from "../../../data/orders/queries.js";
import { subscribeToPages } from "../../../data/subscriptions.js";
import { OPEN_STATUSES, ORDER_STATUSES } from "../../../domain/orders/orderStatus.js";
import { toSearchToken } from "../../../domain/search.js";
import { createTestBusiness, DEPOK } from "../../support/business.js";
import { seedDocuments } from "../../support/database.js";
import { listFieldValues } from "../../support/queries.js";
import {
  addCashSession,
  addCustomer,
  addOrder,
  advanceToStatus,
  cancelStoredOrder,
} from "../../support/trading.js";

const DATE = "2026-01-01";

let owner;

// TBT-0001 is ready, TBT-0002 is cancelled after payment, and the other two are received.
beforeAll(async () => {
  const business = await createTestBusiness();
  owner = business.owner;
  const tender = { sessionId: await addCashSession(owner), method: "cash", tenderedIdr: 24500 };
  const ready = await addOrder(owner, {
    customerId: await addCustomer(owner, { phone: "+6281200000142" }),
  });
  const customerId = await addCustomer(owner, { name: "Budi Santoso" });
  const cancelled = await addOrder(owner, { customerId, tender });
  await addOrder(owner, { customerId });
  await addOrder(owner, { customerId, branch: DEPOK });
  await advanceToStatus(owner, ready.orderId, "ready");
  await cancelStoredOrder(owner, cancelled.orderId);
  await business.seed(`orders/${ready.orderId}`, { createdAt: new Date("2025-12-31T23:30Z") });
});

test.each([
  ["all", null, null, ["DPK-0001", "TBT-0003", "TBT-0002", "TBT-0001"]],
  ["all", "depok", null, ["DPK-0001"]],
  ["all", null, DATE, ["TBT-0001"]],
  ["all", "tebet", DATE, ["TBT-0001"]],
  ["active", null, null, ["DPK-0001", "TBT-0003", "TBT-0001"]],
  ["active", "tebet", null, ["TBT-0003", "TBT-0001"]],
  ["active", null, DATE, ["TBT-0001"]],
  ["active", "depok", DATE, []],
  ["inProgress", "tebet", null, ["TBT-0003"]],
  ["received", null, null, ["TBT-0003", "DPK-0001"]],
  ["ready", null, null, ["TBT-0001"]],
  ["ready", "depok", null, []],
  ["cancelled", "tebet", null, ["TBT-0002"]],
  ["overdue", null, null, ["TBT-0003", "DPK-0001"]],
  ["overdue", "depok", null, ["DPK-0001"]],
  ["uncollected", null, null, ["TBT-0001"]],
  ["uncollected", "depok", null, []],
  ["refundDue", null, null, ["TBT-0002"]],
  ["refundDue", "depok", null, []],
])("filter %s in branch %s on date %s queries %j", async (filter, branchId, date, expected) => {
  const orderQuery = queryOrders(owner, { filter, branchId, date, timeZone: "WIB" });

  expect(await listFieldValues(orderQuery, "code")).toEqual(expected);
});

test.each([
  ["081200", ["TBT-0001"]],
  ["0142", ["TBT-0001"]],
  ["+62 812-0000-0142", ["TBT-0001"]],
  ["wulan", ["TBT-0001"]],
  ["TBT-0003", ["TBT-0003"]],
  ["budi", ["DPK-0001", "TBT-0003", "TBT-0002"]],
  ["0001", ["DPK-0001", "TBT-0001"]],
  ["Siti", []],
])("searching for %j finds %j", async (text, expected) => {
  const orderQuery = queryOrdersBySearchToken(owner, toSearchToken(text));

  expect(await listFieldValues(orderQuery, "code")).toEqual(expected);
});

test("a search loads every open order before the newer closed ones", async () => {
  const business = await createTestBusiness();
  const entries = ORDER_STATUSES.map((status, index) => [
    `${business.path}/orders/${status}`,
    { status, searchTokens: ["rina"], createdAt: new Date(index) },
  ]);
  await seedDocuments(Object.fromEntries(entries));

  const statuses = await listFieldValues(
    queryOrdersBySearchToken(business.owner, "rina"),
    "status",
  );

  expect(statuses.slice(OPEN_STATUSES.length)).toEqual(["delivered", "cancelled"]);
});

test.each([
  ["tebet", ["owner"]],
  ["depok", []],
  [null, ["owner"]],
])("the workers of branch %s have the roles %j", async (branchId, expected) => {
  expect(await listFieldValues(queryWorkers(owner, { branchId }), "role")).toEqual(expected);
});

test("the first page of 40 orders reads 25 documents", async () => {
  const business = await createTestBusiness();
  const entries = Array.from({ length: 40 }, (_, index) => [
    `${business.path}/orders/order-${index}`,
    { status: "received", createdAt: new Date(index) },
  ]);
  await seedDocuments(Object.fromEntries(entries));
  const orderQuery = queryOrders(business.owner, { filter: "active", branchId: null, date: null });

  const page = await new Promise((resolve, reject) =>
    subscribeToPages(orderQuery, resolve, reject),
  );

  expect([page.data.length, page.hasMore]).toEqual([25, true]);
});
