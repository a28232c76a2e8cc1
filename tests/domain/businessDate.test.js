import { getBusinessDate, getPeriodRange, shiftPeriod } from "../../domain/businessDate.js";
import { getErrorCode } from "../support/errors.js";

test.each([
  ["2026-12-31T23:30Z", "WIB", "2027-01-01"],
  ["2026-12-31T16:59Z", "WIB", "2026-12-31"],
  ["2026-12-31T16:00Z", "WITA", "2027-01-01"],
  ["2026-12-31T15:00Z", "WIT", "2027-01-01"],
])("%s in %s is on %s", (instant, timeZone, expected) => {
  expect(getBusinessDate(new Date(instant), timeZone)).toBe(expected);
});

test("getBusinessDate rejects an unknown time zone", () => {
  expect(getErrorCode(() => getBusinessDate(new Date(), "UTC"))).toBe("date/invalid");
});

test("a month's range starts and ends at local midnight", () => {
  expect(getPeriodRange("2027-02", "WITA")).toEqual({
    start: new Date("2027-01-31T16:00Z"),
    end: new Date("2027-02-28T16:00Z"),
  });
});

test.each([
  ["2027-01-01", "2026-12-31"],
  ["2027-01", "2026-12"],
  ["2027", "2026"],
])("the period before %s is %s", (period, expected) => {
  expect(shiftPeriod(period, -1)).toBe(expected);
});
