import { createCashSessionFields } from "../../../domain/cash/cashSession.js";
import { createBagLabel, createOrderReceipt } from "../../../domain/receipts/orderReceipt.js";
import { createSessionReport } from "../../../domain/receipts/sessionReport.js";
import { DEFAULT_RECEIPT_SETTINGS } from "../../../domain/receipts/settings.js";
import { createLine, createOrderRecords } from "../../support/orderRecords.js";

const CASH_PAYMENT = { kind: "payment", method: "cash", amountIdr: 24500, tenderedIdr: 50000 };

/** Returns the text of each block from the one that starts with `firstText`. */
function listTexts({ blocks }, firstText = "") {
  const texts = blocks
    .filter(({ type }) => type === "row" || type === "text")
    .map(({ text, label, value }) => text ?? `${label}: ${value}`);
  return texts.slice(texts.findIndex((text) => text.startsWith(firstText)));
}

function createReceipt(orderFields, records) {
  const settings = { ...DEFAULT_RECEIPT_SETTINGS, footer: "" };
  return createOrderReceipt({ ...createOrderRecords(orderFields), settings, ...records });
}

describe("order receipt", () => {
  test("shows the tendered cash, the change and the points", () => {
    const records = { payments: [CASH_PAYMENT], customer: { points: 1245 } };

    expect(listTexts(createReceipt({ paidIdr: 24500 }, records), "Total")).toEqual([
      "Total: Rp24.500",
      "Tunai: Rp50.000",
      "Kembalian: Rp25.500",
      "Pembayaran: LUNAS",
      "Poin didapat: +245",
      "Saldo poin: 1.245",
    ]);
  });

  test("deducts the discount and the redeemed points", () => {
    const receipt = createReceipt({ discountIdr: 500, pointsRedeemed: 2000 });

    expect(listTexts(receipt, "Subtotal")).toEqual([
      "Subtotal: Rp24.500",
      "Diskon: −Rp500",
      "Tukar 2.000 poin: −Rp2.000",
      "Total: Rp22.000",
      "Sisa tagihan: Rp22.000",
    ]);
  });

  test("names a gift reward that deducts nothing", () => {
    const reward = { id: "bag", name: "Tas laundry", costPoints: 800, discountIdr: 0 };

    expect(listTexts(createReceipt({ reward }))).toContain("Tas laundry (800 poin): Rp0");
  });

  test("explains a quantity that is billed at the minimum", () => {
    const texts = listTexts(createReceipt({ lines: [createLine(2.4)] }), "3 kg");

    expect(texts.slice(0, 2)).toEqual(["3 kg × Rp7.000: Rp21.000", "(2,4 kg, minimal 3 kg)"]);
  });

  test.each([
    ["unreadable", undefined],
    ["older than the order", [{ ...CASH_PAYMENT, amountIdr: 4000, tenderedIdr: 4000 }]],
  ])("shows the order's paid amount when the payments are %s", (_, payments) => {
    expect(listTexts(createReceipt({ paidIdr: 10000 }, { payments }), "Total")).toEqual([
      "Total: Rp24.500",
      "Dibayar: Rp10.000",
      "Sisa tagihan: Rp14.500",
    ]);
  });

  test("lists a void under the payment that it reverses", () => {
    const payments = [
      { kind: "payment", method: "qris", amountIdr: 24500, tenderedIdr: 24500 },
      { kind: "void", method: "qris", amountIdr: -24500, tenderedIdr: null },
    ];

    expect(listTexts(createReceipt({}, { payments }), "QRIS")).toEqual([
      "QRIS: Rp24.500",
      "Batal bayar QRIS: −Rp24.500",
      "Sisa tagihan: Rp24.500",
    ]);
  });

  test("shows the refund due on a cancelled order", () => {
    const texts = listTexts(createReceipt({ status: "cancelled", paidIdr: 24500 }));

    expect(texts).toEqual(expect.arrayContaining(["DIBATALKAN", "Perlu dikembalikan: Rp24.500"]));
  });

  test("does not mark an unpaid, cancelled order as paid", () => {
    expect(listTexts(createReceipt({ status: "cancelled" }), "Total")).toEqual(["Total: Rp24.500"]);
  });
});

test("a bag label shows the measured quantity and the handling details, without amounts", () => {
  const details = { pieceCount: 14, fragrance: "Sakura", note: "Jangan pakai pemutih" };
  const label = createBagLabel(createOrderRecords({ lines: [createLine(2.4)], ...details }));

  expect(listTexts(label, "TBT-0412")).toEqual([
    "TBT-0412",
    "Rina Wulandari",
    "Kiloan: 2,4 kg",
    "Estimasi: 10 Jan 2027, 14.00",
    "Jumlah potong: 14",
    "Parfum: Sakura",
    "Catatan: Jangan pakai pemutih",
  ]);
});

describe("session report", () => {
  const { business, branch } = createOrderRecords();
  const openSession = {
    ...createCashSessionFields({
      branchId: branch.id,
      staff: { id: "sari", name: "Sari" },
      openingIdr: 100000,
      openedAt: new Date("2027-01-08T00:00:00Z"),
    }),
    paymentTotalsIdr: { cash: 24500, qris: 96000, transfer: 0, ewallet: 0 },
    expensesIdr: 5000,
    expenseCount: 1,
    movementsIdr: -50000,
  };

  test("reconciles a closed session", () => {
    const cashSession = {
      ...openSession,
      status: "closed",
      closingCountIdr: 69000,
      varianceIdr: -500,
      closedById: "sari",
      closedAt: new Date("2027-01-08T14:00:00Z"),
    };

    expect(listTexts(createSessionReport({ business, branch, cashSession }), "Total")).toEqual([
      "Total: Rp120.500",
      "Uang di laci",
      "Modal awal: Rp100.000",
      "Pembayaran tunai: +Rp24.500",
      "Pengeluaran (1): −Rp5.000",
      "Kas masuk/keluar: −Rp50.000",
      "Seharusnya: Rp69.500",
      "Hasil hitung: Rp69.000",
      "Selisih: −Rp500",
    ]);
  });

  test("marks an open session's report as provisional", () => {
    const report = createSessionReport({ business, branch, cashSession: openSession });

    expect(listTexts(report)).toContain("LAPORAN SEMENTARA");
  });
});
