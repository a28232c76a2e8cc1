import { migrateDump, readDump } from "../../support/format1Dump.js";

let dump;

beforeAll(async () => {
  dump = await migrateDump();
});

test.each([
  ["cashSessions/session-variance", { claimedRemainder: null, remainderIdr: null }],
  ["cashMovements/movement-out", { dropId: null }],
  ["expenses/expense-salary", { isPrivate: true, createdAt: new Date("2027-01-09T07:41:26.320Z") }],
  ["expenses/expense-cash", { isPrivate: false, payslipId: null, correctedSessionId: null }],
  [
    "auditEvents/refund-refund",
    { group: "reversal", isMoney: true, isReviewed: true, subject: "TBT-0014 · Ayu Lestari" },
  ],
  ["auditEvents/order-corrected-discount", { group: "discount", isMoney: false }],
])("%s gains %j", (path, expectedFields) => {
  expect(dump.readRecord(`businesses/melati/${path}`)).toMatchObject(expectedFields);
});

test("a business starts without categories of its own", () => {
  expect(dump.readRecord("businesses/melati").expenseCategories).toEqual({});
});

test("the variance of a session that the owner closed names its cashier", async () => {
  const path = "businesses/melati/auditEvents/tebet-2027-01-02-variance";
  const records = new Map(readDump());
  records.set(path, { ...records.get(path), staffId: "owner", staffName: "Dewi Anggraini" });

  const { readRecord } = await migrateDump(records);

  expect(readRecord(path)).toMatchObject({ staffId: "cashier", staffName: "Sari Wulandari" });
});
