import { listPeriods } from "../../../domain/dateRange.js";
import { getElapsedRange, moveRangeBound } from "../../../domain/reports/workbook/exportRange.js";
import { listWorkbookParts } from "../../../domain/reports/workbook/workbookParts.js";

const YEAR = { firstDate: "2026-01-01", lastDate: "2026-12-31" };

async function describeParts(range, dailyRowCount, customerCount = 800) {
  const countRows = async (partRange) => listPeriods(partRange, "day").length * dailyRowCount;
  const parts = await listWorkbookParts(range, { countRows, customerCount });
  return parts.map((part) => [part.range?.firstDate, part.range?.lastDate, part.hasCustomers]);
}

test("a small export is one file with the customers", async () => {
  expect(await describeParts(YEAR, 40)).toEqual([["2026-01-01", "2026-12-31", true]]);
});

test("a year of 60,000 paid orders is four quarters and the customers", async () => {
  expect(await describeParts(YEAR, 330)).toEqual([
    ["2026-01-01", "2026-03-31", false],
    ["2026-04-01", "2026-06-30", false],
    ["2026-07-01", "2026-09-30", false],
    ["2026-10-01", "2026-12-31", false],
    [undefined, undefined, true],
  ]);
});

test("a month is split between days, and a day is never split", async () => {
  expect(await describeParts({ firstDate: "2026-02-27", lastDate: "2026-03-01" }, 50000)).toEqual([
    ["2026-02-27", "2026-02-27", false],
    ["2026-02-28", "2026-02-28", false],
    ["2026-03-01", "2026-03-01", false],
    [undefined, undefined, true],
  ]);
});

test.each([
  ["2026", "2026-01-01", "2026-12-31"],
  ["2027-01", "2027-01-01", "2027-01-09"],
  ["2027-01-05", "2027-01-05", "2027-01-05"],
])("on 9 January 2027, period %s runs from %s to %s", (period, firstDate, lastDate) => {
  expect(getElapsedRange(period, "2027-01-09")).toEqual({ firstDate, lastDate });
});

test("a first date after the last date moves the last date too", () => {
  expect(moveRangeBound(YEAR, "firstDate", "2027-01-02")).toEqual({
    firstDate: "2027-01-02",
    lastDate: "2027-01-02",
  });
});
