/** @jest-environment-options {"isTriggerless": true} */
import { saveReward } from "../../../data/loyalty/rewards.js";
import { expectNoText, expectText, fill, press } from "../../support/app.js";
import { createTestBusiness } from "../../support/business.js";
import { renderScreen } from "../../support/renderScreen.js";
import { addCashSession, addCustomer, addOrder } from "../../support/trading.js";
import { waitForCall } from "../../support/waitForCall.js";

let business;
let owner;
let customerId;

beforeEach(async () => {
  business = await createTestBusiness();
  owner = business.owner;
  customerId = await addCustomer(owner, { name: "Rina & Budi", phone: "081200000142" });
});

describe("customers", () => {
  test("a search without a match adds the typed name", async () => {
    await renderScreen(owner, "CustomerList");
    await fill("Nama atau nomor HP", "Ayu Lestari");
    await expectText("Tidak ada yang cocok");

    await press("Tambah pelanggan");
    await press("Simpan pelanggan");

    await expectText("Riwayat pesanan");
    await expectText("Ayu Lestari");
  });

  test("an edited address appears on the detail", async () => {
    await renderScreen(owner, "CustomerDetail", { customerId });

    await press("Menu pelanggan");
    await press("Ubah pelanggan");
    await fill("Alamat", "Jl. Tebet Barat 7");
    await press("Simpan pelanggan");

    await expectText("Jl. Tebet Barat 7");
  });

  test("a deleted customer leaves the list", async () => {
    await renderScreen(owner, "CustomerList");
    await press("Rina & Budi");

    await press("Menu pelanggan");
    await press("Hapus pelanggan");
    await expectText("Hapus Rina & Budi?");
    await press("Hapus pelanggan");

    await expectText("Belum ada pelanggan");
  });
});

describe("receivables", () => {
  let firstOrder;
  let secondOrder;

  beforeEach(async () => {
    await addCashSession(owner);
    firstOrder = await addOrder(owner, { customerId });
    secondOrder = await addOrder(owner, { customerId });
  });

  test("one amount settles the oldest order first", async () => {
    await renderScreen(owner, "ReceivableList");
    await press("Rina & Budi");
    await press("Terima bayar Rp49.000");

    await fill("Uang diterima", "30000");
    await expectText("Sisa Rp19.000");
    await press("Catat pembayaran");

    await expectText("Pembayaran tercatat");
    expect((await business.read(`orders/${firstOrder.orderId}`)).balanceIdr).toBe(0);
    expect((await business.read(`orders/${secondOrder.orderId}`)).balanceIdr).toBe(19000);
  });

  test("two methods settle the orders in one sheet", async () => {
    await renderScreen(owner, "CustomerBalance", { customerId });

    await press("Terima bayar Rp49.000");
    await press("Bagi metode");
    await fill("QRIS", "30.000");
    await press("Catat pembayaran");

    await expectText("Pembayaran tercatat");
    expect(await business.list("payments")).toMatchObject([
      { method: "qris", amountIdr: 24500 },
      { method: "qris", amountIdr: 5500 },
      { method: "cash", amountIdr: 19000 },
    ]);
  });

  test("the change stays on screen after a settlement", async () => {
    await renderScreen(owner, "CustomerBalance", { customerId });
    await press("Terima bayar Rp49.000");

    await press("100.000");
    await press("Catat pembayaran");

    await expectText("Pembayaran tercatat");
    await expectText("Rp51.000");
  });

  test("paying one order adds its points to the history", async () => {
    await renderScreen(owner, "CustomerBalance", { customerId });

    await press("Bayar TBT-0002");
    await press("Catat pembayaran");
    await press("Selesai");
    await press("Rina & Budi");
    await press("Poin");

    await expectText("+245");
  });

  test("unpaid orders are grouped by age", async () => {
    await business.seed(`orders/${firstOrder.orderId}`, { createdAt: new Date("2025-01-01") });
    await renderScreen(owner, "ReceivableList");

    await press("Per umur tagihan");

    await expectText("Lebih dari 30 hari");
    await expectText("7 hari terakhir");
  });

  test("a reminder opens WhatsApp with the name and the total", async () => {
    const { device } = await renderScreen(owner, "CustomerBalance", { customerId });

    await press("Ingatkan");

    expect(await waitForCall(device.linking.openUrl)).toMatch(
      /^whatsapp:\/\/send\?phone=6281200000142&text=Halo%20Rina%20%26%20Budi.*Total%20Rp49\.000/,
    );
  });
});

describe("loyalty", () => {
  test("the owner sets 1 point per Rp3.000", async () => {
    await renderScreen(owner, "Loyalty");

    await press("Ubah aturan poin");
    await fill("Belanja untuk dapat 1 poin", "3000");
    await expectText("Belanja Rp100.000 dapat 33 poin");
    await press("Simpan aturan");

    await expectText("Aturan poin tersimpan");
    expect((await business.read("")).pointsPerIdr).toBe(1 / 3000);
  });

  test("the owner adds a reward", async () => {
    await renderScreen(owner, "Loyalty");

    await press("Tambah hadiah");
    await fill("Nama hadiah", "Tas laundry");
    await fill("Poin yang ditukar", "3500");
    await press("Simpan hadiah");

    await expectNoText("Simpan hadiah");
    await expectText("3.500 poin");
  });

  test("the owner deletes a reward", async () => {
    await saveReward(owner, { rewardId: "bag", name: "Tas laundry", costPoints: 3500 });
    await renderScreen(owner, "Loyalty");

    await press("Tas laundry");
    await press("Hapus");
    await press("Hapus hadiah");

    await expectText("Belum ada hadiah");
  });
});
