import { subtractStoredCredit } from "../../../domain/imports/memberCredit.js";
import {
  createMemberHistory,
  listMissingMonths,
  summarizeMemberHistory,
} from "../../../domain/imports/memberHistory.js";
import { getErrorCode } from "../../support/errors.js";

const COMMUNITY = {
  duesPlan: { amountIdr: 50000, dueDay: 10, firstPeriod: "2027-01" },
  issuedDuesPeriods: ["2027-01"],
};
const CONTEXT = {
  community: COMMUNITY,
  runs: [{ period: "2027-01", amountIdr: 50000, dueDate: "2027-01-10", voidedAt: null }],
  currentPeriod: "2027-01",
  today: "2027-01-20",
  firstPaidPeriod: "2026-11",
  pastDuesIdr: null,
};

function createHistory(record, context) {
  return createMemberHistory({ ...CONTEXT, ...context }, record);
}

function getPayments(record, context) {
  return Object.fromEntries(
    createHistory(record, context).map(({ period, paidIdr }) => [period, paidIdr]),
  );
}

test("bills each month after the paid one through the current month", () => {
  expect(getPayments({ paidThroughPeriod: "2026-11" })).toEqual({
    "2026-11": 50000,
    "2026-12": 0,
    "2027-01": 0,
  });
});

test("makes past months overdue, but not the current one", () => {
  const dueDates = createHistory({ paidThroughPeriod: "2026-11" }).map(({ dueDate }) => dueDate);

  expect(dueDates).toEqual(["2026-11-10", "2026-12-10", "2027-01-27"]);
});

test("leaves an unissued month to the schedule", () => {
  const community = { ...COMMUNITY, issuedDuesPeriods: [] };

  expect(getPayments({ paidThroughPeriod: "2026-11" }, { community })).toEqual({
    "2026-11": 50000,
    "2026-12": 0,
  });
});

test("bills no blank future month of a grid", () => {
  expect(getPayments({ paidIdrByPeriod: { "2027-01": 0, "2027-02": 0 } })).toEqual({
    "2027-01": 0,
  });
});

test("spreads a surplus over the oldest unpaid months, and then the following ones", () => {
  expect(getPayments({ paidIdrByPeriod: { "2026-11": 0, "2026-12": 120000 } })).toEqual({
    "2026-11": 50000,
    "2026-12": 50000,
    "2027-01": 20000,
  });
});

test("applies the earlier dues only before the plan", () => {
  const history = createHistory(
    { paidIdrByPeriod: { "2026-12": 0, "2027-01": 0 } },
    { pastDuesIdr: 30000 },
  );

  expect(history.map(({ amountIdr }) => amountIdr)).toEqual([30000, 50000]);
});

test("rejects a month over five years ago", () => {
  expect(getErrorCode(() => createHistory({ paidThroughPeriod: "2016-11" }))).toBe(
    "import/period-out-of-range",
  );
});

test("rejects a history in a community without dues", () => {
  const community = { ...COMMUNITY, duesPlan: null };

  expect(getErrorCode(() => createHistory({ paidThroughPeriod: "2026-11" }, { community }))).toBe(
    "import/dues-plan-required",
  );
});

test.each([
  ["unpaid", { paidIdr: 0 }, 50000],
  ["partly paid", { paidIdr: 20000 }, 30000],
  ["smaller", { paidIdr: 0, amountIdr: 40000 }, 40000],
  ["paid", { paidIdr: 50000 }, 0],
  ["voided", { paidIdr: 0, isVoided: true }, 0],
])("a paid month settles only what a stored %s bill lacks", (_, bill, paidIdr) => {
  const account = { duesByPeriod: { "2027-01": { amountIdr: 50000, isVoided: false, ...bill } } };
  const history = createHistory({ paidIdrByPeriod: { "2027-01": 50000 } });

  expect(summarizeMemberHistory(listMissingMonths(account, history))).toEqual({
    paidIdr,
    arrearsIdr: 0,
  });
});

test.each([
  [0, { "2026-12": 50000, "2027-02": 50000, "2027-03": 50000 }],
  [70000, { "2026-12": 50000, "2027-02": 30000 }],
  [100000, { "2026-12": 50000 }],
  [150000, { "2026-12": 50000 }],
])("a stored credit of %i is subtracted from prepaid months only", (creditIdr, expected) => {
  const history = createHistory({ paidIdrByPeriod: { "2026-12": 50000, "2027-02": 100000 } });

  const { months } = subtractStoredCredit(history, {
    account: { creditIdr, duesByPeriod: {} },
    entries: [],
    currentPeriod: "2027-01",
  });

  expect(Object.fromEntries(months.map(({ period, paidIdr }) => [period, paidIdr]))).toEqual(
    expected,
  );
  expect(summarizeMemberHistory(months).arrearsIdr).toBe(0);
});
