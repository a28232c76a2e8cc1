import { migrateDump, readDump } from "../../support/format1Dump.js";

const ORDERS_PATH = "businesses/melati/orders";

test.each([
  ["order-washing", []],
  ["order-washed", ["washing"]],
  ["order-uncollected", ["washing", "packing"]],
])("%s is credited with the stages %j", async (orderId, expected) => {
  const { workCredits } = (await migrateDump()).readRecord(`${ORDERS_PATH}/${orderId}`);

  expect(Object.keys(workCredits)).toEqual(expected);
});

test("a credit copies the timeline's stamp, and names the branch that held the order", async () => {
  const dump = readDump().set("businesses/melati/transfers/after-washing", {
    orderId: "order-uncollected",
    toBranchId: "depok",
    status: "received",
    receivedAt: new Date("2026-12-29T10:00Z"),
  });

  const { workCredits } = (await migrateDump(dump)).readRecord(`${ORDERS_PATH}/order-uncollected`);

  const worker = { staffId: "operator", staffName: "Joko Susilo" };
  expect(workCredits).toEqual({
    washing: { ...worker, branchId: "tebet", at: new Date("2026-12-29T05:41:14.343Z") },
    packing: { ...worker, branchId: "depok", at: new Date("2026-12-29T17:41:14.343Z") },
  });
});

test("a migrated business has no piece rates", async () => {
  expect((await migrateDump()).readRecord("businesses/melati").pieceRateStages).toEqual([]);
});

test("a finished delivery is credited to its driver", async () => {
  const { workCredits } = (await migrateDump()).readRecord(`${ORDERS_PATH}/order-delivered`);

  expect(workCredits.dropoff).toEqual({
    staffId: "driver",
    staffName: "Agus Setiawan",
    branchId: "tebet",
    at: new Date("2027-01-03T22:49:48.629Z"),
  });
});
