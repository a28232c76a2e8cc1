import {
  createStockChange,
  createStockChangeSchema,
  stockItemSchema,
} from "../../../domain/equipment/stock.js";
import { formatStockQuantity } from "../../../domain/equipment/stockQuantity.js";

const ITEM = { qty: 0.3, lowAt: 0.2, unit: "liter" };

test.each([
  ["use", "1,5", 1.5],
  ["use", " 2 Liter ", 2],
  ["use", "2 kg", "quantity/invalid"],
  ["use", "0", "quantity/not-positive"],
  ["receive", "-1", "quantity/not-positive"],
  ["receive", "1.000", "stock/ambiguous"],
  ["correct", "0", 0],
  ["correct", "", "field/required"],
])("%s reads the quantity %j as %s", (kind, qty, expected) => {
  const { data, error } = createStockChangeSchema(kind, "liter").safeParse({ qty, note: "Tumpah" });

  expect(data?.qty ?? error.issues[0].message).toBe(expected);
});

test.each([
  ["pcs", "1,5", "quantity/not-whole"],
  ["5 kg", "25 kg", "quantity/invalid"],
  ["1", "12", 12],
  ["ml", "5.000", 5000],
  ["ml", "5.000 ml", 5000],
  ["ml", "20000", 20000],
  ["ml", "9.999.999", 9999999],
  ["ml", "10.000.000", "stock/too-large"],
  ["ml", "5,000", "stock/ambiguous"],
  ["pcs", "1.200", 1200],
  ["liter", "0,025", 0.025],
  ["liter", "0.025", 0.025],
  ["liter", "1,255", 1.255],
  ["liter", 1.255, 1.255],
  ["liter", "1.250,5", 1250.5],
  ["Kg", "1.250", "stock/ambiguous"],
  ["liter", "0,0255", "stock/too-precise"],
  ["liter", "1.2.3", "quantity/invalid"],
])("in the unit %j, the quantity %j reads as %s", (unit, qty, expected) => {
  const { data, error } = createStockChangeSchema("use", unit).safeParse({ qty });

  expect(data?.qty ?? error.issues[0].message).toBe(expected);
});

test("rejects a fractional opening quantity of pieces", () => {
  const item = { branchId: "tebet", name: "Gantungan", unit: "pcs", qty: "1,5" };

  expect(stockItemSchema.safeParse(item).error.issues).toMatchObject([
    { path: ["qty"], message: "quantity/not-whole" },
  ]);
});

test("subtracts decimals exactly, and is low at the threshold", () => {
  const { changes } = createStockChange(ITEM, { kind: "use", qty: 0.1, note: "" });

  expect(changes).toEqual({ qty: 0.2, lowAt: 0.2, isLow: true });
});

test("a correction logs the difference from the counted quantity", () => {
  const { logFields } = createStockChange(ITEM, { kind: "correct", qty: 0, note: "Tumpah" });

  expect(logFields).toEqual({ kind: "correct", qty: 0, deltaQty: -0.3, note: "Tumpah" });
});

test("rejects a total above the maximum quantity", () => {
  expect(() => createStockChange(ITEM, { kind: "receive", qty: 9999999 })).toThrow(
    "exceeds 9999999",
  );
});

test("rejects a use above the stock, with the remaining quantity", () => {
  expect(() => createStockChange(ITEM, { kind: "use", qty: 1 })).toThrow(
    expect.objectContaining({ code: "stock/insufficient", details: { quantity: "0,3 liter" } }),
  );
});

test("reads an item's quantities in its own unit", () => {
  const item = { branchId: "tebet", name: "Parfum", unit: "ml", qty: "5.000", lowAt: "1.000 ml" };

  expect(stockItemSchema.parse(item)).toMatchObject({ qty: 5000, lowAt: 1000 });
});

test.each([
  [5000, "ml", "5.000 ml"],
  [0.025, "liter", "0,025 liter"],
])("formats %d %s as %j", (qty, unit, expected) => {
  expect(formatStockQuantity(qty, unit)).toBe(expected);
});
