import { fireEvent, screen } from "@testing-library/react-native";
import { advanceOrder } from "../../../data/orders/orderUpdates.js";
import * as orderDisplay from "../../../utils/orderDisplay.js";
import { expectNoText, expectText, fill, press } from "../../support/app.js";
import { createTestBusiness, DEPOK } from "../../support/business.js";
import { openOrderDetail, openOrderList } from "../../support/orderScreens.js";
import { addCashSession, addCustomer, addOrder, advanceToStatus } from "../../support/trading.js";
import { waitUntil } from "../../support/waitUntil.js";

const DAY_MS = 86_400_000;

let business;
let cashier;

beforeEach(async () => {
  business = await createTestBusiness();
  cashier = await business.addStaff("cashier");
});

async function addOrderFor(name, status = "received") {
  const { orderId } = await addOrder(cashier, { customerId: await addCustomer(cashier, { name }) });
  await advanceToStatus(cashier, orderId, status);
  return orderId;
}

async function addPaidOrder(client) {
  const tender = { sessionId: await addCashSession(client), method: "cash", tenderedIdr: 24500 };
  return (await addOrder(client, { tender })).orderId;
}

function expectOrder(orderId, fields) {
  return waitUntil(async () =>
    expect(await business.read(`orders/${orderId}`)).toMatchObject(fields),
  );
}

describe("order list", () => {
  test("a status change re-renders one card", async () => {
    const orderId = await addOrderFor("Rina");
    await addOrderFor("Budi");
    // A card calls this once in each render.
    const formatLineSummary = jest.spyOn(orderDisplay, "formatLineSummary");
    await openOrderList(cashier);
    await expectText("Rina");
    formatLineSummary.mockClear();

    await advanceOrder(cashier, { orderId, expectedStatus: "received" });

    await waitUntil(() => expect(screen.getAllByText("Mulai cuci").length).toBe(1));
    expect(formatLineSummary).toHaveBeenCalledTimes(1);
  });

  test("the second tap of a double tap advances nothing, whichever button it lands on", async () => {
    const olderOrderId = await addOrderFor("Rina");
    await addOrderFor("Budi");
    await openOrderList(cashier);
    await expectText("Rina");

    screen.getAllByLabelText("Mulai cuci").forEach((button) => fireEvent.press(button));

    await expectText("TBT-0002: Dicuci");
    await expectOrder(olderOrderId, { status: "received" });
  });

  test("multi-select advances each order once and reports the one that changed meanwhile", async () => {
    const changedOrderId = await addOrderFor("Rina");
    const otherOrderId = await addOrderFor("Budi");
    await openOrderList(cashier);
    await press("Pilih beberapa");
    await press("Rina");
    await press("Budi");
    await advanceOrder(cashier, { orderId: changedOrderId, expectedStatus: "received" });

    await press("Mulai cuci");

    await expectText("TBT-0001 · Rina");
    await expectText("Statusnya sudah diubah di perangkat lain.");
    await expectOrder(changedOrderId, { status: "washing" });
    await expectOrder(otherOrderId, { status: "washing" });
  });

  test("the uncollected filter lists ready orders from the chosen age", async () => {
    for (const [name, dayCount] of Object.entries({ Ayu: 2, Rina: 4, Budi: 8 })) {
      const timeline = { ready: { at: new Date(Date.now() - (dayCount + 0.5) * DAY_MS) } };
      await business.seed(`orders/${await addOrderFor(name, "ready")}`, { timeline });
    }
    await openOrderList(cashier);

    await press("Belum diambil");
    await expectText("4 hari belum diambil");
    await expectNoText("Ayu");
    await press("7+ hari");
    await expectText("Budi");
    await expectNoText("Rina");
    await press("30+ hari");

    await expectText("Tidak ada pesanan");
  });

  test("the date filter lists one day's orders", async () => {
    const orderId = await addOrderFor("Rina");
    await business.seed(`orders/${orderId}`, { createdAt: new Date("2025-12-31T23:30Z") });
    await addOrderFor("Budi");
    await openOrderList(cashier);

    await press("Tanggal pesanan");
    await press("Tanggal lain");
    await fill("YYYY-MM-DD HH:mm", "2026-01-01 12:00");
    await press("Pilih");

    await expectText("1 Januari 2026");
    await expectText("Rina");
    await expectNoText("Budi");
  });

  test("a link to a filter ends an earlier search", async () => {
    await addOrderFor("Rina");
    const app = await openOrderList(cashier);
    await fill("Nama, nomor HP, atau kode", "Zulkifli");
    await expectText("Tidak ada yang cocok");

    await app.openRoute("OrderList", { status: "received" });

    await expectText("Rina");
  });

  test("a search finds another branch's order, which opens read-only", async () => {
    await addOrder(business.owner, { branch: DEPOK });
    await openOrderList(cashier);

    await fill("Nama, nomor HP, atau kode", "dpk 0001");
    await press("Rina Wulandari");

    await expectText("Pesanan cabang Depok");
    await expectNoText(/Mulai cuci|Terima bayar|Pindah/);
  });
});

describe("handover", () => {
  test("an order that becomes ready offers the rack and the message", async () => {
    const orderId = await addOrderFor("Rina", "ironed");
    await openOrderDetail(await business.addStaff("operator"), orderId);

    await press("Tandai siap");
    await fill("Rak", "b3");
    await press("Kabari lewat WhatsApp");

    await expectText("Buka WhatsApp");
    await expectOrder(orderId, { status: "ready", rackCode: "B3" });
  });

  test("a cashier can hand over and leave the balance for later", async () => {
    const orderId = await addOrderFor("Rina", "ready");
    await openOrderList(cashier);

    await press("Serahkan");
    await press("Serahkan, bayar nanti");

    await expectOrder(orderId, { status: "delivered", balanceIdr: 24500 });
  });

  test("the second tap of a double tap cannot skip the payment", async () => {
    await openOrderDetail(cashier, await addOrderFor("Rina", "ready"));
    await expectText("Serahkan");

    fireEvent.press(screen.getByLabelText("Serahkan"));

    expect(screen.getByLabelText("Serahkan, bayar nanti")).toBeDisabled();
  });
});

describe("corrections", () => {
  test("a corrected line keeps its price and appears on the timeline", async () => {
    const orderId = await addOrderFor("Rina");
    await business.seed("services/kiloan", { priceIdr: 9000 });
    await openOrderDetail(cashier, orderId);

    await press("Tindakan lain");
    await press("Koreksi layanan");
    await fill("Jumlah Kiloan", "4");
    await fill("Alasan", "Ditimbang ulang");
    await press("Simpan koreksi");

    await expectText("Rp24.500 menjadi Rp28.000 · Ditimbang ulang");
  });

  test("a voided payment restores the balance and appears on the timeline", async () => {
    const orderId = await addPaidOrder(cashier);
    await openOrderDetail(cashier, orderId);

    await press("Tindakan lain");
    await press("Batalkan Tunai Rp24.500");
    await fill("Alasan", "Salah metode");
    await press("Batalkan pembayaran");

    await expectText("Tunai Rp24.500 · Salah metode");
    await expectOrder(orderId, { balanceIdr: 24500, pointsEarned: 0 });
  });

  test("the owner cancels a paid order and refunds it", async () => {
    const orderId = await addPaidOrder(business.owner);
    await openOrderDetail(business.owner, orderId);

    await press("Tindakan lain");
    await press("Batalkan pesanan");
    await fill("Alasan", "Tidak jadi");
    await press("Batalkan pesanan");
    await press("Kembalikan dana");
    await press("Transfer");
    await press("Kembalikan Rp24.500");

    await expectText("Transfer Rp24.500 · Tidak jadi");
    await expectOrder(orderId, { status: "cancelled", paidIdr: 0, refundDueIdr: 0 });
  });
});

test("a photo is added to an existing order", async () => {
  const orderId = await addOrderFor("Rina");
  await openOrderDetail(cashier, orderId);

  await press("Tambah foto");
  await press("Ambil foto");

  await expectOrder(orderId, { photoPaths: [expect.stringContaining("/photos/")] });
  await press("Lihat foto 1");
  await expectText("Foto 1 dari 1");
});
