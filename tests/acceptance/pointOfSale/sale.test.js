import { SERVICES } from "../../../dev/demoData/catalog.js";
import { expectNoText, expectText, fill, findLabel, press, renderApp } from "../../support/app.js";
import { createTestBusiness } from "../../support/business.js";
import { addCashSession, addCustomer } from "../../support/trading.js";
import { waitForCall } from "../../support/waitForCall.js";

let business;
let cashier;
let tapCount;

beforeEach(async () => {
  business = await createTestBusiness({
    services: SERVICES,
    rounding: { stepIdr: 500, mode: "down" },
  });
  cashier = await business.addStaff("cashier");
  const customerId = await addCustomer(cashier);
  await business.seed(`customers/${customerId}`, {
    lastServiceId: "kiloan",
    lastFragrance: "Sakura",
  });
  await addCashSession(cashier);
  tapCount = 0;
});

function pressAndCount(label) {
  tapCount += 1;
  return press(label);
}

/** Types without a tap, which needs a field that takes the focus by itself. */
async function fillFocusedField(label, text) {
  expect(await findLabel(label)).toHaveProp("autoFocus", true);
  await fill(label, text);
}

async function openOrderForm() {
  const app = await renderApp(cashier);
  await pressAndCount("Pesanan baru");
  await pressAndCount("Rina Wulandari");
  return app;
}

async function startSale(quantityText = "3,5") {
  const app = await openOrderForm();
  await fillFocusedField("Jumlah Kiloan", quantityText);
  return app;
}

async function saveSale(label = "Terima dan simpan") {
  await pressAndCount(label);
  await expectText("Pesanan tersimpan");
  const [order] = await business.list("orders");
  return order;
}

test("a returning customer's paid order takes 4 taps", async () => {
  await startSale();
  await pressAndCount("Lanjut bayar");

  expect(await saveSale()).toMatchObject({ totalIdr: 24500, balanceIdr: 0, fragrance: "Sakura" });
  expect(tapCount).toBe(4);
});

test("a saved order's bag label prints in 1 tap", async () => {
  const { device } = await startSale();
  await press("Lanjut bayar");
  await saveSale();

  await press("Label");

  expect(JSON.stringify(await waitForCall(device.printer.printHtml))).toContain("Label TBT-0001");
});

test("another speed and fragrance take 6 taps", async () => {
  await startSale();
  await pressAndCount("Ekspres");
  await expectText("Ekspres · 1 hari");
  await pressAndCount("Lavender");
  await pressAndCount("Lanjut bayar");

  expect(await saveSale()).toMatchObject({
    lines: [{ name: "Kiloan Ekspres", measuredQty: 3.5 }],
    totalIdr: 42000,
    fragrance: "Lavender",
  });
  expect(tapCount).toBe(6);
});

describe("a payment split with Rp10.000 in QRIS", () => {
  beforeEach(async () => {
    await startSale();
    await pressAndCount("Lanjut bayar");
    await pressAndCount("Bagi metode");
    await fill("QRIS", "10.000");
  });

  test("shows the QRIS code, and the remainder as cash", async () => {
    await findLabel("Kode QRIS LAUNDRY CONTOH");

    expect(await findLabel("Tunai")).toHaveDisplayValue("14.500");
  });

  test("takes 6 taps when its cash gives change", async () => {
    // The QRIS field has the focus, so typing the cash needs a tap.
    tapCount += 1;
    await fill("Tunai", "20.000");
    await saveSale();

    expect(tapCount).toBe(6);
    await expectText("Rp5.500");
    expect(await business.list("payments")).toMatchObject([
      { method: "qris", amountIdr: 10000 },
      { method: "cash", amountIdr: 14500, tenderedIdr: 20000 },
    ]);
  });
});

test("a rounded total shows its rounding, and leaves no balance", async () => {
  await startSale("3,27");
  await expectText("−Rp390");
  await pressAndCount("Lanjut bayar");

  expect(await saveSale()).toMatchObject({ roundingIdr: -390, paidIdr: 22500, balanceIdr: 0 });
});

test.each([
  ["Sudah, catat pembayaran", 10000],
  ["Belum, semua dibayar nanti", 0],
])("Bayar nanti asks about a typed amount: %s", async (answer, paidIdr) => {
  await startSale();
  await pressAndCount("Lanjut bayar");
  await fill("Uang diterima", "10.000");

  await pressAndCount("Bayar nanti");

  await expectText("Rp10.000 sudah diterima?");
  expect(await saveSale(answer)).toMatchObject({ paidIdr });
});

test("the form omits a service that the branch does not offer", async () => {
  await business.seed("services/karpet", { excludedBranchIds: ["tebet"] });

  await openOrderForm();

  await expectText("Setrika saja");
  await expectNoText("Karpet");
});

test("another weighed service replaces the customer's last one, at the branch's price", async () => {
  await business.seed("services/setrika-saja", { branchPricesIdr: { tebet: 4000 } });
  await openOrderForm();

  await pressAndCount("Setrika saja");
  await fillFocusedField("Jumlah Setrika saja", "2");
  await pressAndCount("Lanjut bayar");

  expect(await saveSale()).toMatchObject({
    lines: [{ name: "Setrika saja" }],
    requiresWashing: false,
    totalIdr: 8000,
  });
});

test("a half-filled order waits for its author while a colleague uses the device", async () => {
  await startSale("4,2");
  await pressAndCount("Kilat");
  await expectText("Kilat · 6 jam");
  await renderApp(await business.addStaff("cashier", { name: "Dimas" }));
  await pressAndCount("Pesanan baru");
  await expectText("Pelanggan terakhir");

  await renderApp(cashier);

  expect(await findLabel("Jumlah Kiloan Kilat")).toHaveDisplayValue("4,2");
});

test("a discarded order does not return", async () => {
  await startSale("4,2");

  await pressAndCount("Kembali");
  await pressAndCount("Buang isian");
  await expectNoText("Lanjut bayar");
  await pressAndCount("Pesanan baru");

  await expectText("Pelanggan terakhir");
});
