import { moveIntoOpeningHours, openingHoursSchema } from "../../../domain/branches/openingHours.js";

const DAYTIME = { opensAt: "08:00", closesAt: "21:00", closedWeekdays: [0] };
const OVERNIGHT = { opensAt: "16:00", closesAt: "02:00", closedWeekdays: [0] };

// 2027-01-08 is a Friday.
test.each([
  ["an open hour stays", DAYTIME, "08T14:00", "08T14:00"],
  ["the closing time stays", DAYTIME, "08T21:00", "08T21:00"],
  ["an early hour moves to that day's opening", DAYTIME, "08T02:00", "08T08:00"],
  ["a late hour moves to the next day", DAYTIME, "08T21:01", "09T08:00"],
  ["a closed day is skipped", DAYTIME, "09T22:00", "11T08:00"],
  ["an overnight period runs into a closed day", OVERNIGHT, "10T01:00", "10T01:00"],
  ["the hour after it moves on", OVERNIGHT, "10T03:00", "11T16:00"],
])("%s", (_, openingHours, time, expectedTime) => {
  const toDate = (dayAndTime) => new Date(`2027-01-${dayAndTime}+08:00`);

  expect(moveIntoOpeningHours(toDate(time), { openingHours, timeZone: "WITA" })).toEqual(
    toDate(expectedTime),
  );
});

test.each([
  ["8", "08:00"],
  ["8.30", "08:30"],
  ["08,30", "08:30"],
  ["2130", "21:30"],
  ["24.00", "24:00"],
  ["24.30", undefined],
  ["8.5", undefined],
])("the typed time %s is %s", (opensAt, expected) => {
  expect(openingHoursSchema.safeParse({ ...DAYTIME, opensAt }).data?.opensAt).toBe(expected);
});
