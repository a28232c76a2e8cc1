import { countElapsedDays } from "../../../domain/businessDate.js";
import {
  formatGreeting,
  getInactivityCutoff,
  needsGreeting,
} from "../../../domain/customers/inactiveCustomers.js";
import { migrateDump } from "../../support/format1Dump.js";

const NOW = new Date("2027-01-31T08:00+07:00");

test("a visit late on 1 January is 30 days old early on 31 January", () => {
  expect(countElapsedDays(new Date("2027-01-01T23:59+07:00"), NOW, "WIB")).toBe(30);
  expect(getInactivityCutoff(30, NOW, "WIB")).toEqual(new Date("2027-01-02T00:00+07:00"));
});

test.each([
  ["+6281200000142", null, true],
  ["+6281200000142", new Date("2027-01-01T08:00+07:00"), true],
  ["+6281200000142", new Date("2027-01-02T08:00+07:00"), false],
  [null, null, false],
])("needsGreeting for phone %s and lastGreetedAt %j is %s", (phone, lastGreetedAt, expected) => {
  expect(needsGreeting({ phone, lastGreetedAt }, NOW)).toBe(expected);
});

test("a greeting names the customer's points", () => {
  expect(formatGreeting({ name: "Rina", points: 1250 }, "Melati Laundry")).toBe(
    "Halo Rina, apa kabar? Sudah lama tidak mampir ke Melati Laundry. Anda masih punya 1.250 poin. Kalau ada cucian, balas saja pesan ini. Kami tunggu, ya!",
  );
});

test("a greeting omits negative points", () => {
  expect(formatGreeting({ name: "Rina", points: -20 }, "Melati Laundry")).not.toContain("poin");
});

test("a migrated customer has not been greeted", async () => {
  const [customer] = (await migrateDump()).listRecords("businesses/*/customers");

  expect(customer.lastGreetedAt).toBeNull();
});
