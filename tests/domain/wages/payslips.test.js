import { listWorkContributions } from "../../../domain/wages/contributions.js";
import { calculatePayslip } from "../../../domain/wages/payslipDraft.js";
import {
  assertPayableRange,
  findDefaultRange,
  findSkippedRange,
} from "../../../domain/wages/payslipRange.js";
import { createEntry, EMPTY_WAGE_ACCOUNT } from "../../../domain/wages/wageAccount.js";
import { getErrorCode } from "../../support/errors.js";

const MONTHLY_ACCOUNT = { ...EMPTY_WAGE_ACCOUNT, base: { kind: "monthly", amountIdr: 2000000 } };
const today = "2027-01-09";

function parseRange(text) {
  const [firstDate, lastDate] = text.split("/");
  return { firstDate, lastDate };
}

function calculateNetPay(rangeText, account = MONTHLY_ACCOUNT, leaveDate = null) {
  const records = {
    staff: {},
    pieceRatesIdr: {},
    workByDate: {},
    attendanceDates: [],
    inactiveRanges: [],
  };
  return calculatePayslip({ ...records, account, leaveDate, range: parseRange(rangeText) }).netIdr;
}

describe("a monthly base", () => {
  test.each([
    ["2026-12-01/2026-12-31", 2000000],
    ["2026-02-01/2026-02-14", 1000000],
    ["2024-02-01/2024-02-14", 965517],
    ["2026-11-26/2026-12-25", 1946236],
  ])("for %s is %i", (rangeText, expectedIdr) => {
    expect(calculateNetPay(rangeText)).toBe(expectedIdr);
  });

  test("paid in three parts adds up to the whole", () => {
    const rangeTexts = ["2026-11-01/2026-11-10", "2026-11-11/2026-11-20", "2026-11-21/2026-11-30"];

    expect(rangeTexts.map((text) => calculateNetPay(text))).toEqual([666667, 666666, 666667]);
  });
});

describe("for someone whose last day was 5 December", () => {
  const leaveDate = "2026-12-05";

  test.each([
    ["2026-11", [], "2026-11-01/2026-11-30"],
    ["2026-12", [], "2026-12-01/2026-12-05"],
    ["2026-12", ["2026-12-01/2026-12-05"], "2026-12-06/2026-12-31"],
  ])("the default range of %s after payslips %j is %s", (month, paidRanges, expected) => {
    const account = { ...MONTHLY_ACCOUNT, periods: paidRanges.map(parseRange) };

    expect(findDefaultRange(month, { account, today, joinDate: "2026-10-20", leaveDate })).toEqual(
      parseRange(expected),
    );
  });

  test("a later payslip has no monthly base", () => {
    expect(calculateNetPay("2026-12-06/2026-12-31", MONTHLY_ACCOUNT, leaveDate)).toBe(0);
  });

  test("the last payslip can be extended to the whole month", () => {
    expect(calculateNetPay("2026-12-01/2026-12-31", MONTHLY_ACCOUNT, leaveDate)).toBe(2000000);
  });
});

test("an advance after the range waits for the next payslip", () => {
  const account = {
    ...MONTHLY_ACCOUNT,
    entries: [createEntry({ id: "a", kind: "advance", amountIdr: 100000, date: "2027-01-01" })],
  };

  expect(calculateNetPay("2026-12-01/2026-12-31", account)).toBe(2000000);
  expect(calculateNetPay("2027-01-01/2027-01-31", account)).toBe(1900000);
});

test.each([
  ["ends today", "2027-01", [], "2027-01-01/2027-01-09"],
  ["starts when the person joined", "2026-10", [], "2026-10-20/2026-10-31"],
  [
    "continues weekly pay across months",
    "2027-01",
    ["2026-12-21/2026-12-27"],
    "2026-12-28/2027-01-09",
  ],
  ["ends before a paid period", "2026-12", ["2026-12-21/2026-12-27"], "2026-12-01/2026-12-20"],
  ["is null for a paid month", "2026-12", ["2026-12-16/2026-12-31", "2026-12-01/2026-12-15"], null],
])("the default range %s", (_, month, paidRanges, expected) => {
  const account = { ...MONTHLY_ACCOUNT, periods: paidRanges.map(parseRange) };

  expect(findDefaultRange(month, { account, today, joinDate: "2026-10-20" })).toEqual(
    expected && parseRange(expected),
  );
});

test.each([
  ["2027-01-01/2027-01-31", null],
  ["2027-01-05/2027-01-04", "wages/reversed-range"],
  ["2027-01-10/2027-01-11", "wages/future-range"],
  ["2027-01-01/2027-02-01", "wages/future-range"],
  ["2026-11-01/2027-01-02", "wages/long-range"],
])("the range %s has the error code %s", (rangeText, expected) => {
  expect(
    getErrorCode(() =>
      assertPayableRange(parseRange(rangeText), { account: MONTHLY_ACCOUNT, today }),
    ),
  ).toBe(expected);
});

test("a draft names the unpaid dates between an earlier payslip and itself", () => {
  const periods = [parseRange("2026-11-01/2026-11-30")];

  expect(findSkippedRange(parseRange("2027-01-01/2027-01-09"), { periods }, [])).toEqual(
    parseRange("2026-12-01/2026-12-31"),
  );
});

test("a cancelled order's work counts by measured quantity, on the branch's date", () => {
  const line = {
    serviceId: "kiloan",
    name: "Kiloan",
    unit: "kg",
    qty: 3,
    measuredQty: 1.2,
    unitPriceIdr: 7000,
    subtotalIdr: 0,
    requiresIroning: true,
  };
  const credit = { staffId: "joko", branchId: "tebet", at: new Date("2026-12-31T17:00Z") };
  const order = {
    id: "order",
    status: "cancelled",
    lines: [line, { ...line, requiresIroning: false }],
    workCredits: { ironing: credit },
  };

  const [{ id, totals }] = listWorkContributions(order, { getTimeZone: () => "WIB" });

  expect({ id, totals }).toEqual({
    id: "joko_workYear_2027",
    totals: { dates: { "2027-01-01": { ironing_kg: 120 } } },
  });
});
