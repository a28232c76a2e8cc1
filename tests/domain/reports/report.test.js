import { SERVICES } from "../../../dev/demoData/catalog.js";
import { getPeriodUnit } from "../../../domain/businessDate.js";
import { listCutoffDates } from "../../../domain/reports/comparison.js";
import { calculateReport, calculateTodayFigures } from "../../../domain/reports/report.js";
import { calculateRevenueTrend } from "../../../domain/reports/revenueTrend.js";
import { createHistory, SARI } from "../../support/history.js";

const BRANCHES = ["WIB", "WITA", "WIT"].map((timeZone) => ({
  id: timeZone,
  codePrefix: timeZone,
  timeZone,
  cashier: SARI,
}));
const NOW = new Date("2027-01-08T14:20+07:00");

let history;

beforeEach(() => {
  history = createHistory(BRANCHES);
});

function listSummaries(expectedKind) {
  return history.listSummaries().filter(({ kind }) => kind === expectedKind);
}

function getReport(period, now = NOW) {
  const unit = getPeriodUnit(period);
  const summaries = listSummaries(unit === "day" ? "day" : "month");
  const cutoffDates = unit === "day" ? [] : listCutoffDates(unit, BRANCHES, now);
  const cutoffSummaries = listSummaries("day").filter((day) => cutoffDates.includes(day.period));
  return calculateReport({ period, summaries, cutoffSummaries, branches: BRANCHES, now });
}

test.each([
  ["2027-01-08", "2027-01-07T14:20+07:00", "2027-01-07T14:21+07:00"],
  ["2027-01", "2026-12-08T14:20+07:00", "2026-12-08T14:21+07:00"],
  ["2027", "2026-01-08T14:20+07:00", "2026-01-08T14:21+07:00"],
])("the unfinished period %s is compared up to %s", (period, includedTime, excludedTime) => {
  history.addSale(includedTime, { qty: 4 });
  history.addSale(excludedTime, { qty: 9 });
  history.addSale(NOW, { qty: 5 });

  expect(getReport(period).comparison).toEqual({
    previousRevenueIdr: 28000,
    changePercent: 25,
    isPartial: true,
  });
});

test("identical trade each day is a change of 0% on the 2nd at 08.00", () => {
  for (const date of ["2026-12-01", "2026-12-02", "2027-01-01"]) {
    history.addSale(`${date}T08:30+07:00`);
  }

  expect(getReport("2027-01", new Date("2027-01-02T08:00+07:00")).comparison.changePercent).toBe(0);
});

test("on 30 March, the month is compared with all of February", () => {
  history.addSale("2027-02-28T20:00+07:00");

  const { comparison } = getReport("2027-03", new Date("2027-03-30T08:00+07:00"));

  expect(comparison.previousRevenueIdr).toBe(24500);
});

test("a finished month is compared with the whole previous month", () => {
  history.addSale("2026-10-31T23:00+07:00", { qty: 8 });
  history.addSale("2026-11-02T10:00+07:00", { qty: 6 });

  expect(getReport("2026-11", new Date("2026-12-01T00:00+07:00")).comparison).toEqual({
    previousRevenueIdr: 56000,
    changePercent: -25,
    isPartial: false,
  });
});

test("there is no percentage without previous revenue", () => {
  history.addSale(NOW);

  expect(getReport("2027-01").comparison.changePercent).toBeNull();
});

test.each([
  ["2024-02-29", 24, "2024-02-29T09"],
  ["2024-02", 29, "2024-02-29"],
  ["2024", 12, "2024-02"],
])("the series of %s has %i entries, with the sale in %s", (period, expectedLength, key) => {
  history.addSale("2024-02-29T09:30+07:00");

  const { series } = getReport(period);

  expect(series).toHaveLength(expectedLength);
  expect(series.filter(({ revenueIdr }) => revenueIdr)).toEqual([{ key, revenueIdr: 24500 }]);
});

test("one instant falls in different years in different zones", () => {
  BRANCHES.forEach((branch) => history.addSale("2026-12-31T16:30Z", { branch }));

  expect(getReport("2026").revenueIdr).toBe(24500);
  expect(getReport("2027").revenueIdr).toBe(49000);
});

test("a renamed service is one row with an exact quantity", () => {
  history.addSale("2026-03-01T10:00+07:00", { qty: 3.1 });
  history.addSale("2026-04-01T10:00+07:00", {
    qty: 4.2,
    service: { ...SERVICES[0], name: "Reguler" },
  });

  expect(getReport("2026").services).toEqual([
    { id: "kiloan", name: "Reguler", unit: "kg", qty: 7.3, subtotalIdr: 51100 },
  ]);
});

test.each([
  ["2027-01-08T14:59Z", 73500],
  ["2027-01-08T15:00Z", 49000],
  ["2027-01-08T16:00Z", 24500],
  ["2027-01-08T17:00Z", 0],
])("today's revenue at %s is %i, as each zone passes midnight", (timeText, expectedIdr) => {
  BRANCHES.forEach((branch) => history.addSale(NOW, { branch }));
  const summaries = listSummaries("day");

  const figures = calculateTodayFigures({ summaries, branches: BRANCHES, now: new Date(timeText) });

  expect(figures.revenueIdr).toBe(expectedIdr);
});

test("today's figures count orders and kilograms, without pieces", () => {
  history.addSale(NOW, { qty: 3.5 });
  history.addSale(NOW, { qty: 4.2, branch: BRANCHES[1] });
  history.addSale(NOW, { qty: 2, service: SERVICES.find(({ unit }) => unit === "pcs") });

  expect(
    calculateTodayFigures({ summaries: listSummaries("day"), branches: BRANCHES, now: NOW }),
  ).toMatchObject({ orderCount: 3, weightKg: 7.7 });
});

test.each(["day", "month"])("the trend from %s summaries covers the last 7 days", (kind) => {
  history.addSale("2027-01-01T10:00+07:00");
  history.addSale("2027-01-02T10:00+07:00");
  history.addSale("2027-01-07T10:00+07:00", { qty: 4 });
  history.addSale("2027-01-07T18:00+07:00", { qty: 6 });
  history.addSale(NOW, { qty: 5 });

  const { days, changePercent } = calculateRevenueTrend({
    earlierSummaries: listSummaries(kind),
    yesterdaySummaries: listSummaries("day"),
    todaySummaries: listSummaries("day"),
    branches: BRANCHES,
    now: NOW,
  });

  expect(days.map(({ revenueIdr }) => revenueIdr)).toEqual([24500, 0, 0, 0, 0, 70000, 35000]);
  expect(changePercent).toBe(25);
});
