/** @jest-environment-options {"isTriggerless": true} */
import { advanceOrder } from "../../../data/orders/orderUpdates.js";
import { DAY_MS } from "../../../domain/duration.js";
import * as orderDisplay from "../../../utils/orderDisplay.js";
import { expectNoText, expectText, fill, findLabel, press } from "../../support/app.js";
import { createDeviceAtTime } from "../../support/appTime.js";
import { createTestBusiness, DEPOK } from "../../support/business.js";
import { openOrderList } from "../../support/orderScreens.js";
import { expectMatchingTexts } from "../../support/textSequence.js";
import { addCustomer, addOrder, addOrderFor } from "../../support/trading.js";

const SEARCH_LABEL = "Nama, nomor HP, atau kode";

let business;
let cashier;

async function createBusiness() {
  business = await createTestBusiness();
  cashier = await business.addStaff("cashier");
}

async function applyFilter(label) {
  await press("Saring pesanan");
  await press(label);
  await press("Tampilkan pesanan");
}

function expectListedCodes(expectedCodes) {
  return expectMatchingTexts(/^(TBT|DPK)-\d+/, expectedCodes);
}

describe("rows", () => {
  beforeEach(createBusiness);

  test("are grouped by due time, the most urgent first", async () => {
    await addOrder(cashier, { dueAt: new Date("2026-03-03T10:00+07:00") });
    await addOrder(cashier, { dueAt: new Date("2026-03-02T07:30+07:00") });

    await openOrderList(cashier, { device: createDeviceAtTime("2026-03-02T10:00+07:00") });

    await expectText("TBT-0002 · 3,5 kg · telat 2 jam");
    await expectMatchingTexts(/^(Telat · 1|Besok · 1|TBT-\d+)/, [
      "Telat · 1",
      "TBT-0002",
      "Besok · 1",
      "TBT-0001",
    ]);
  });

  test("re-render one at a time when a status changes", async () => {
    const orderId = await addOrderFor(cashier, "Rina", "washing");
    await addOrderFor(cashier, "Budi", "washing");
    // A row calls this once in each render.
    const formatTotalQuantity = jest.spyOn(orderDisplay, "formatTotalQuantity");
    await openOrderList(cashier);
    await press("Proses");
    await expectListedCodes(["TBT-0001", "TBT-0002"]);
    formatTotalQuantity.mockClear();

    await advanceOrder(cashier, { orderId, expectedStatus: "washing" });

    await expectText("Mulai setrika");
    expect(formatTotalQuantity).toHaveBeenCalledTimes(1);
  });
});

describe("orders in several statuses and branches", () => {
  async function addUncollectedOrder(name, dayCount) {
    const timeline = { ready: { at: new Date(Date.now() - (dayCount + 0.5) * DAY_MS) } };
    await business.seed(`orders/${await addOrderFor(cashier, name, "ready")}`, { timeline });
  }

  // TBT-0001 to TBT-0007, and DPK-0001. No test changes them.
  beforeAll(async () => {
    await createBusiness();
    const firstOrderId = await addOrderFor(cashier, "Rina Wulandari");
    await business.seed(`orders/${firstOrderId}`, { createdAt: new Date("2025-12-31T23:30Z") });
    await addOrderFor(cashier, "Rina Wulan", "delivered");
    await addOrderFor(cashier, "Rina Lestari");
    await addOrderFor(cashier, "Ayu", "ironing");
    await addOrderFor(cashier, "Budi", "washing");
    await addUncollectedOrder("Citra", 4);
    await addUncollectedOrder("Dian", 8);
    const customerId = await addCustomer(cashier, { name: "Eka" });
    await addOrder(business.owner, { branch: DEPOK, customerId });
  });

  test("a status filter lists only its orders", async () => {
    await openOrderList(cashier);

    await applyFilter("Disetrika");

    await expectListedCodes(["TBT-0004"]);
  });

  test("a branch filter lists only its orders", async () => {
    await openOrderList(business.owner);

    await applyFilter("Depok");

    await expectListedCodes(["DPK-0001"]);
  });

  test("a date filter lists one day's orders", async () => {
    await openOrderList(cashier);

    await press("Saring pesanan");
    await press("Tanggal lain");
    await fill("YYYY-MM-DD HH:mm", "2026-01-01 12:00");
    await press("Pilih");
    await press("Tampilkan pesanan");

    await findLabel("1 Januari 2026");
    await expectListedCodes(["TBT-0001"]);
  });

  test("the uncollected filter lists ready orders from the chosen age", async () => {
    await openOrderList(cashier);
    await applyFilter("Belum diambil");
    await expectText("Belum diambil 3+ hari · 1");

    await press("7+ hari");

    await expectListedCodes(["TBT-0007"]);
  });

  test("a search lists an open order before a newer, delivered one", async () => {
    await openOrderList(cashier);

    await fill(SEARCH_LABEL, "wul rina");

    await expectListedCodes(["TBT-0001", "TBT-0002"]);
  });

  test("a search finds nothing for another laundry's code with the same number", async () => {
    await openOrderList(cashier);

    await fill(SEARCH_LABEL, "KNG-0001");

    await expectText("Tidak ada yang cocok");
  });

  test("a search ends when a link opens a filter", async () => {
    const app = await openOrderList(cashier);
    await fill(SEARCH_LABEL, "Zulkifli");
    await expectText("Tidak ada yang cocok");

    await app.openRoute("OrderList", { status: "received" });

    await expectListedCodes(["TBT-0001", "TBT-0003"]);
  });

  test("a search finds another branch's order, which opens read-only", async () => {
    await openOrderList(cashier);

    await fill(SEARCH_LABEL, "dpk 0001");
    await press("Eka");

    await expectText("Pesanan cabang Depok");
    await expectNoText(/Mulai cuci|Langsung siap|Terima bayar|Pindah/);
  });
});

test("the active filter says so when every order was handed over", async () => {
  await createBusiness();
  await addOrderFor(cashier, "Rina", "delivered");
  await openOrderList(cashier);

  await applyFilter("Aktif");

  await expectText("Semua pesanan sudah diserahkan atau dibatalkan.");
});
