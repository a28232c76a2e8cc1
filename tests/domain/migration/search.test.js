import { migrateDump } from "../../support/format1Dump.js";

let migrated;

beforeAll(async () => {
  migrated = await migrateDump();
});

test("a product gains the token of two words that are not adjacent", () => {
  expect(migrated.readRecord("products/fragrance").searchTokens).toContain("par+sak");
});

test.each([
  ["businesses/*/customers", { name: "Rina Wulandari" }],
  ["businesses/*/orders", { customerName: "Rina Wulandari" }],
])("%s replace joined words with pairs of stems", (pattern, filter) => {
  const [{ searchTokens }] = migrated.listRecords(pattern, filter);

  expect(searchTokens).toContain("rin+wul");
  expect(searchTokens).not.toContain("rinaw");
});
