import {
  createStockChange,
  createStockChangeSchema,
  stockItemSchema,
} from "../../../domain/equipment/stock.js";

const ITEM = { qty: 0.3, lowAt: 0.2, unit: "liter" };

test.each([
  ["use", "1,5", 1.5],
  ["use", " 2 Liter ", 2],
  ["use", "2 kg", "quantity/invalid"],
  ["use", "0", "quantity/not-positive"],
  ["receive", "-1", "quantity/not-positive"],
  ["receive", "1.000", "quantity/too-precise"],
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
])("in the unit %j, the quantity %j reads as %s", (unit, qty, expected) => {
  const { data, error } = createStockChangeSchema("use", unit).safeParse({ qty });

  expect(data?.qty ?? error.issues[0].message).toBe(expected);
});

test("refuses a fractional opening quantity of pieces", () => {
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

test("refuses a total above the maximum quantity", () => {
  expect(() => createStockChange(ITEM, { kind: "receive", qty: 9999.99 })).toThrow(
    "exceeds 9999.99",
  );
});

test("refuses a use above the stock, with the remaining quantity", () => {
  expect(() => createStockChange(ITEM, { kind: "use", qty: 1 })).toThrow(
    expect.objectContaining({ code: "stock/insufficient", details: { quantity: "0,3 liter" } }),
  );
});
