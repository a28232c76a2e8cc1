import {
  calculateNetVariance,
  listLaterCorrections,
} from "../../../domain/cash/laterCorrections.js";

const at = new Date("2027-01-08T03:00Z");
const cashVoid = { kind: "void", method: "cash", amountIdr: -72000, createdAt: at };
const qrisPayment = { kind: "payment", method: "qris", amountIdr: 72000, createdAt: at };

test.each([
  ["a voided cash payment", -72500, { payments: [cashVoid] }, -500],
  ["a cash payment recorded again as QRIS", -72000, { payments: [cashVoid, qrisPayment] }, 0],
  ["a voided QRIS payment", -500, { payments: [{ ...cashVoid, method: "qris" }] }, -500],
  ["a voided expense", 50000, { expenses: [{ amountIdr: 50000, voided: { at } }] }, 0],
  ["a voided drop", 31000, { cashDrops: [{ amountIdr: 30000, resolution: { at } }] }, 1000],
])("%s corrects a variance of %i", (_, varianceIdr, records, expectedIdr) => {
  const laterCorrections = listLaterCorrections({
    payments: [],
    expenses: [],
    cashDrops: [],
    ...records,
  });

  expect(calculateNetVariance({ varianceIdr }, { countEntries: [], laterCorrections })).toBe(
    expectedIdr,
  );
});
