import { screen } from "@testing-library/react-native";
import { advanceOrder } from "../../../data/orders/orderUpdates.js";
import { DAY_MS, HOUR_MS } from "../../../domain/duration.js";
import * as orderDisplay from "../../../utils/orderDisplay.js";
import { expectNoText, expectText, fill, findLabel, press } from "../../support/app.js";
import { createTestBusiness, DEPOK } from "../../support/business.js";
import { openOrderList } from "../../support/orderScreens.js";
import { addOrder, addOrderFor } from "../../support/trading.js";

const SEARCH_LABEL = "Nama, nomor HP, atau kode";

let business;
let cashier;

beforeEach(async () => {
  business = await createTestBusiness();
  cashier = await business.addStaff("cashier");
});

function listTexts(pattern) {
  return screen.getAllByText(pattern).map(({ children }) => children.join("").match(pattern)[0]);
}

describe("rows", () => {
  test("are grouped by due time, the most urgent first", async () => {
    await addOrder(cashier, { dueAt: new Date(Date.now() + DAY_MS) });
    await addOrder(cashier, { dueAt: new Date(Date.now() - 2.5 * HOUR_MS) });

    await openOrderList(cashier);

    await expectText("TBT-0002 · 3,5 kg · telat 2 jam");
    expect(listTexts(/^(Telat · 1|Besok · 1|TBT-\d+)/)).toEqual([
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
    await expectText("Rina");
    formatTotalQuantity.mockClear();

    await advanceOrder(cashier, { orderId, expectedStatus: "washing" });

    await expectText("Mulai setrika");
    expect(formatTotalQuantity).toHaveBeenCalledTimes(1);
  });
});

describe("filters", () => {
  async function applyFilter(label) {
    await press("Saring pesanan");
    await press(label);
    await press("Tampilkan pesanan");
  }

  test("a status lists only its orders", async () => {
    await addOrderFor(cashier, "Rina", "ironing");
    await addOrderFor(cashier, "Budi", "washing");
    await openOrderList(cashier);

    await applyFilter("Disetrika");

    await expectText("Rina");
    await expectNoText("Budi");
  });

  test("a branch lists only its orders", async () => {
    await addOrderFor(cashier, "Budi");
    await addOrder(business.owner, { branch: DEPOK });
    await openOrderList(business.owner);

    await applyFilter("Depok");

    await expectText("Rina Wulandari");
    await expectNoText("Budi");
  });

  test("a date lists one day's orders", async () => {
    const orderId = await addOrderFor(cashier, "Rina");
    await business.seed(`orders/${orderId}`, { createdAt: new Date("2025-12-31T23:30Z") });
    await addOrderFor(cashier, "Budi");
    await openOrderList(cashier);

    await press("Saring pesanan");
    await press("Tanggal lain");
    await fill("YYYY-MM-DD HH:mm", "2026-01-01 12:00");
    await press("Pilih");
    await press("Tampilkan pesanan");

    await findLabel("1 Januari 2026");
    await expectText("Rina");
    await expectNoText("Budi");
  });

  test("uncollected lists ready orders from the chosen age", async () => {
    for (const [name, dayCount] of Object.entries({ Rina: 4, Budi: 8 })) {
      const timeline = { ready: { at: new Date(Date.now() - (dayCount + 0.5) * DAY_MS) } };
      await business.seed(`orders/${await addOrderFor(cashier, name, "ready")}`, { timeline });
    }
    await openOrderList(cashier);
    await applyFilter("Belum diambil");
    await expectText("Belum diambil 3+ hari · 1");

    await press("7+ hari");

    await expectText("Budi");
    await expectNoText("Rina");
  });

  test("active says so when every order was handed over", async () => {
    await addOrderFor(cashier, "Rina", "delivered");
    await openOrderList(cashier);

    await applyFilter("Aktif");

    await expectText("Semua pesanan sudah diserahkan atau dibatalkan.");
  });
});

describe("search", () => {
  test("lists an open order before a newer, delivered one", async () => {
    await addOrderFor(cashier, "Rina Wulandari");
    await addOrderFor(cashier, "Rina Wulan", "delivered");
    await addOrderFor(cashier, "Rina Lestari");
    await openOrderList(cashier);

    await fill(SEARCH_LABEL, "wul rina");

    await expectText("Rina Wulan");
    expect(listTexts(/^TBT-\d+/)).toEqual(["TBT-0001", "TBT-0002"]);
  });

  test("finds nothing for another laundry's code with the same number", async () => {
    await addOrder(cashier);
    await openOrderList(cashier);

    await fill(SEARCH_LABEL, "KNG-0001");

    await expectText("Tidak ada yang cocok");
  });

  test("ends when a link opens a filter", async () => {
    await addOrderFor(cashier, "Rina");
    const app = await openOrderList(cashier);
    await fill(SEARCH_LABEL, "Zulkifli");
    await expectText("Tidak ada yang cocok");

    await app.openRoute("OrderList", { status: "received" });

    await expectText("Rina");
  });

  test("finds another branch's order, which opens read-only", async () => {
    await addOrder(business.owner, { branch: DEPOK });
    await openOrderList(cashier);

    await fill(SEARCH_LABEL, "dpk 0001");
    await press("Rina Wulandari");

    await expectText("Pesanan cabang Depok");
    await expectNoText(/Mulai cuci|Langsung siap|Terima bayar|Pindah/);
  });
});
