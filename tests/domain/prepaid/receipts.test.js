import { SERVICES } from "../../../dev/demoData/catalog.js";
import { createMessageValues } from "../../../domain/messages/message.js";
import { createOrderLine } from "../../../domain/orders/orderPricing.js";
import { createOrderReceipt } from "../../../domain/receipts/orderReceipt.js";
import { createOrderRecords } from "../../support/orderRecords.js";

const line = {
  ...createOrderLine(SERVICES[0], 3.5),
  packageUses: [{ customerPackageId: "old", name: "Paket Mini", qty: 2 }],
  subtotalIdr: 10500,
};
const prepaid = {
  depositPaidIdr: 0,
  bonusPaidIdr: 0,
  remainingDepositIdr: 75500,
  packages: [{ name: "Paket Setrika", unit: "kg", remainingQty: 44, validThrough: "2027-01-31" }],
};
const records = {
  business: { name: "Melati Laundry" },
  branch: { name: "Tebet", timeZone: "WIB" },
  settings: {},
  order: {
    ...createOrderRecords().order,
    lines: [line],
    totalIdr: 10500,
    balanceIdr: 10500,
    prepaid,
  },
};

function listReceiptRows() {
  return createOrderReceipt(records).blocks.map(({ label, value }) => `${label}: ${value}`);
}

test("an order's receipt separates the covered quantity from the billed one", () => {
  expect(listReceiptRows()).toEqual(
    expect.arrayContaining(["2 kg dari Paket Mini: Rp0", "1,5 kg × Rp7.000: Rp10.500"]),
  );
});

test("an order's receipt shows what remains", () => {
  expect(listReceiptRows()).toEqual(
    expect.arrayContaining(["Sisa Paket Setrika: 44 kg", "Sisa deposit: Rp75.500"]),
  );
});

test("an order's message shows what remains", () => {
  expect(createMessageValues(records).pembayaran).toBe(
    "Sisa tagihan Rp10.500 · Sisa Paket Setrika: 44 kg · Berlaku sampai: 31 Jan 2027 · Sisa deposit: Rp75.500",
  );
});
