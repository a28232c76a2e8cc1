import { formatCsv } from "../../domain/csv.js";
import { formatDate } from "../../domain/dateFormat.js";
import { html } from "../../domain/html.js";
import { formatRupiah } from "../../domain/money.js";
import { formatPhoneNumber } from "../../domain/phoneNumber.js";
import { formatQuantity } from "../../domain/quantity.js";
import { fillTemplate } from "../../domain/text.js";
import { formatCompactRupiah } from "../../utils/formatCompactRupiah.js";

test.each([
  [0, "Rp0"],
  [24500, "Rp24.500"],
  [125000000, "Rp125.000.000"],
  [-500, "−Rp500"],
])("formatRupiah(%i) is %s", (amountIdr, expected) => {
  expect(formatRupiah(amountIdr)).toBe(expected);
});

test.each([
  [600000, "Rp600 rb"],
  [999990, "Rp1 jt"],
  [55120000, "Rp55,1 jt"],
])("formatCompactRupiah(%i) is %s", (amountIdr, expected) => {
  expect(formatCompactRupiah(amountIdr, "id")).toBe(expected);
});

test("formatQuantity groups thousands and uses a decimal comma", () => {
  expect(formatQuantity(4120.5, "m2")).toBe("4.120,5 m²");
});

test("formatPhoneNumber uses the national form for an Indonesian number", () => {
  expect(formatPhoneNumber("+6281200000142")).toBe("0812-0000-0142");
});

test("formatDate uses the branch's zone and the given language", () => {
  expect(
    formatDate(new Date("2027-01-10T07:00Z"), "weekdayDateTime", {
      timeZone: "WIB",
      language: "id",
    }),
  ).toBe("Min, 10 Jan · 14.00");
});

describe("formatCsv", () => {
  test("keeps a name with a comma in one cell, and numbers numeric", () => {
    expect(formatCsv([["Rina, S.Pd", 3.5, 24500]])).toBe("\uFEFFRina, S.Pd;3,5;24500");
  });

  test.each(["=1+1", "+62812", "-2", "@SUM(A1)"])("keeps %j as text", (text) => {
    expect(formatCsv([[text]])).toBe(`\uFEFF'${text}`);
  });

  test("keeps a negative number numeric", () => {
    expect(formatCsv([[-500]])).toBe("\uFEFF-500");
  });
});

test("html escapes values and keeps nested markup", () => {
  expect(String(html`<p>${[html`<b>${"<i>&"}</b>`]}</p>`)).toBe("<p><b>&lt;i&gt;&amp;</b></p>");
});

test("fillTemplate keeps a value that holds a placeholder as text", () => {
  expect(fillTemplate("{name}: {total}", { name: "{total} $&", total: 5 })).toBe("{total} $&: 5");
});
