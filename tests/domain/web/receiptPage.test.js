import { Buffer } from "node:buffer";
import { renderReceiptPage } from "../../../functions/src/web/receipt/receiptPage.js";
import { createLine, createOrderRecords, RECEIPT_URL } from "../../support/orderRecords.js";
import { extractPageText } from "../../support/web.js";

// Saturday, 14.20 WIB.
const NOW = new Date("2027-01-09T07:20:00Z");
const OPENING_HOURS = { opensAt: "07:00", closesAt: "21:00", closedWeekdays: [0] };

function createStatusFields(status) {
  return { status, timeline: { received: { at: NOW }, [status]: { at: NOW } } };
}

function renderSource(orderFields, { now = NOW, ...overrides } = {}) {
  const { business, branch, order } = createOrderRecords(orderFields);
  const records = {
    business,
    order,
    branch: { ...branch, openingHours: OPENING_HOURS },
    customer: { points: 0, prepaid: null },
    dropoff: null,
    payments: [],
    ...overrides,
  };
  return renderReceiptPage(records, { baseUrl: "", receiptUrl: RECEIPT_URL, now });
}

async function renderText(orderFields, overrides) {
  return extractPageText(await renderSource(orderFields, overrides));
}

describe("the headline", () => {
  test.each([
    ["washing", "Cucian Kak Rina sedang dicuci Estimasi siap Min, 10 Jan · 14.00 WIB"],
    ["ready", "Cucian Kak Rina siap diambil Buka hari ini sampai 21.00"],
    ["delivered", "Cucian Kak Rina sudah diserahkan 9 Jan 2027, 14.20 WIB"],
    ["cancelled", "Pesanan Kak Rina dibatalkan 9 Jan 2027, 14.20 WIB"],
  ])("of a %s order", async (status, expected) => {
    expect(await renderText(createStatusFields(status))).toContain(expected);
  });

  test.each([
    ["2027-01-08T23:00:00Z", "Sedang tutup, buka hari ini pukul 07.00"],
    ["2027-01-08T15:00:00Z", "Sedang tutup, buka besok pukul 07.00"],
    ["2027-01-09T15:00:00Z", "Sedang tutup, buka Senin pukul 07.00"],
  ])("of a ready order at %s names the next opening", async (time, expected) => {
    expect(await renderText(createStatusFields("ready"), { now: new Date(time) })).toContain(
      expected,
    );
  });

  test.each([
    ["assigned", "siap diantar Jadwal antar Sabtu, 9 Januari, 15.00"],
    ["failed", "siap diantar Pengantaran terakhir belum berhasil"],
    ["en_route", "sedang diantar Kurir berangkat 9 Jan 2027, 14.20 WIB"],
  ])("of a ready order whose drop-off is %s", async (status, expected) => {
    const dropoff = {
      status,
      statusChangedAt: NOW,
      slot: { date: "2027-01-09", startHour: 15, endHour: 18 },
    };

    expect(await renderText(createStatusFields("ready"), { dropoff })).toContain(expected);
  });

  test("does not invite the customer to collect an order in transit", async () => {
    expect(await renderText({ ...createStatusFields("ready"), transferId: "t1" })).toContain(
      "menuju outlet",
    );
  });

  test("apologizes for an overdue order", async () => {
    expect(await renderText({}, { now: new Date("2027-01-11") })).toContain(
      "Maaf, lewat dari estimasi",
    );
  });

  test.each([
    ["Bu Sri Rahayu", "Cucian Bu Sri sudah"],
    ["M. Rizki Pratama", "Cucian Kak M. Rizki sudah"],
    ["Ani/081255550142", "Cucian Kak Ani sudah"],
    ["+6281255550142", "Cucian Anda sudah"],
  ])("addresses %j by first name only", async (customerName, expected) => {
    expect(await renderText({ customerName })).toContain(expected);
  });
});

test.each([
  ["was collected at the counter", "Diambil", "delivered", {}, null],
  ["was only picked up", "Diambil", "ready", { pickup: {} }, null],
  ["has an open drop-off", "Sampai", "ready", {}, { status: "assigned" }],
  ["was dropped off", "Sampai", "delivered", { dropoff: {} }, null],
])(
  "the last step of a delivery order that %s is %s",
  async (_, expected, status, workCredits, dropoff) => {
    const orderFields = { ...createStatusFields(status), delivery: true, workCredits };

    expect(await renderText(orderFields, { dropoff })).toContain(`Siap ${expected}`);
  },
);

test("the page of a 50-line order is under 30,000 bytes without compression", async () => {
  const lines = Array(50).fill(createLine(2, { name: "K".repeat(80) }));

  expect(Buffer.byteLength(await renderSource({ lines }))).toBeLessThan(30_000);
});

describe("the bill", () => {
  test("of an unweighed order has no amount", async () => {
    const text = await renderText({ isUnweighed: true, totalIdr: 0 });

    expect(text).toContain("menunggu ditimbang");
    expect(text).not.toMatch(/Rp|Lunas|QRIS/);
  });

  test("of an imported debt is one row, without progress", async () => {
    expect(await renderText({ ...createStatusFields("delivered"), isOpeningDebt: true })).toMatch(
      /Tagihan Kak Rina dari catatan lama(?!.*Diterima).*Piutang lama Rp24.500 Sisa tagihan/,
    );
  });

  test("lists each deduction", async () => {
    expect(await renderText({ discountIdr: 2000, pointsRedeemed: 500 })).toContain(
      "Subtotal Rp24.500 Diskon −Rp2.000 Tukar 500 poin −Rp500 Total Rp22.000",
    );
  });

  test("sums the payments that were not read", async () => {
    const payments = [{ kind: "payment", method: "cash", amountIdr: 1000, createdAt: NOW }];

    expect(await renderText({ paidIdr: 3000 }, { payments, mayHaveMorePayments: true })).toContain(
      "14.20 Rp1.000 Transaksi lainnya Rp2.000 Sisa tagihan",
    );
  });

  test("does not ask for what a driver holds", async () => {
    expect(await renderText({ driverHeldIdr: 20000 })).toContain(
      "Dibayar ke kurir Rp20.000 Sisa tagihan Rp4.500 Bayar dengan QRIS Masukkan Rp4.500",
    );
  });

  test("of a cancelled order shows the refund due, and no QRIS code", async () => {
    const text = await renderText({ ...createStatusFields("cancelled"), paidIdr: 10000 });

    expect(text).toContain("Akan dikembalikan Rp10.000");
    expect(text).not.toContain("QRIS");
  });

  test("keeps a service's name as text", async () => {
    expect(await renderText({ lines: [createLine(3, { name: "<u>Kilat" })] })).toContain(
      "&lt;u&gt;Kilat",
    );
  });
});

test("shows the customer's deposit and valid packages", async () => {
  const terms = { name: "Paket 50 kg", unit: "kg", remainingQty: 31.5 };
  const packages = [
    { ...terms, validThrough: "2027-01-01", expiresAt: new Date("2027-01-01T17:00:00Z") },
    { ...terms, validThrough: "2027-01-31", expiresAt: new Date("2027-01-31T17:00:00Z") },
  ];
  const customer = { points: 0, prepaid: { depositIdr: 120000, packages } };

  expect(await renderText({ paidIdr: 24500 }, { customer })).toContain(
    "Lunas Sisa paket 31,5 kg Paket 50 kg Berlaku sampai 31 Jan 2027 Sisa deposit Rp120.000",
  );
});
