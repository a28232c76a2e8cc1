import { countDueOrders } from "../../../data/dashboard/dashboard.js";
import { createTestBusiness, DEPOK } from "../../support/business.js";
import { addOrder, addReadyOrder } from "../../support/trading.js";

const now = new Date("2027-01-08T14:00+07:00");

let owner;

beforeAll(async () => {
  ({ owner } = await createTestBusiness());
  await addOrder(owner, { dueAt: new Date("2027-01-08T13:59+07:00") });
  await addOrder(owner, { dueAt: new Date("2027-01-08T23:59+07:00") });
  await addOrder(owner, { dueAt: new Date("2027-01-09T00:00+07:00") });
  await addOrder(owner, { dueAt: now, branch: DEPOK });
  await addReadyOrder(owner, { dueAt: new Date("2027-01-08T09:00+07:00") });
});

test.each([
  [null, "WIB", { overdue: 1, dueToday: 2 }],
  ["tebet", "WIB", { overdue: 1, dueToday: 1 }],
  ["tebet", "WITA", { overdue: 1, dueToday: 0 }],
])("branchId %s in %s has the unfinished orders %j", async (branchId, timeZone, expected) => {
  expect(await countDueOrders(owner, { branchId, timeZone, now })).toEqual(expected);
});
