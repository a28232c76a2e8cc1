/** @jest-environment-options {"isTriggerless": true} */
import { screen } from "@testing-library/react-native";
import { disableNetwork } from "firebase/firestore";
import { expectNoText, expectText, fill, press } from "../../support/app.js";
import { createTestBusiness } from "../../support/business.js";
import { expectStoredOrder, openOrderDetail } from "../../support/orderScreens.js";
import { addCashSession, addOrder } from "../../support/trading.js";

let business;
let cashier;

beforeAll(async () => {
  business = await createTestBusiness();
  cashier = await business.addStaff("cashier");
});

test("the bill shows each step from the subtotal to the total", async () => {
  const { orderId } = await addOrder(business.owner, {
    discountPercent: 10,
    deliveryFeeIdr: 5000,
    rounding: { stepIdr: 500, mode: "down" },
  });

  await openOrderDetail(cashier, orderId);

  for (const text of ["Diskon 10%", "−Rp2.450", "+Rp5.000", "−Rp50", "Rp27.000"]) {
    await expectText(text);
  }
});

test("a written-off order is not shown as paid", async () => {
  const { orderId } = await addOrder(cashier);
  await business.seed(`orders/${orderId}`, { writtenOffIdr: 24500, balanceIdr: 0 });

  await openOrderDetail(cashier, orderId);

  await expectText("Piutang dihapus");
  await expectNoText("Lunas");
});

test("a photo is added to an existing order", async () => {
  const { orderId } = await addOrder(cashier);
  await openOrderDetail(cashier, orderId);

  await press("Foto");
  await press("Tambah foto");
  await press("Ambil foto");

  await expectStoredOrder(business, orderId, { photoPaths: [expect.stringContaining("/photos/")] });
  await press("Lihat foto 1");
  await expectText("Foto 1 dari 1");
});

test("an added photo stays visible while the order's snapshot is late", async () => {
  const { orderId } = await addOrder(cashier);
  const { firebase } = await openOrderDetail(cashier, orderId);
  await press("Foto");
  await press("Tambah foto");
  // Stops the listeners. A transaction does not use their stream.
  await disableNetwork(firebase.firestore);

  await press("Ambil foto");

  await expectStoredOrder(business, orderId, { photoPaths: [expect.any(String)] });
  await expectNoText("Menyimpan foto…");
  expect(screen.queryAllByLabelText("Lihat foto 1").length).toBe(1);
});

test("a stored order is paid by two methods in one sheet", async () => {
  const [{ orderId }] = await Promise.all([addOrder(cashier), addCashSession(cashier)]);
  await openOrderDetail(cashier, orderId);

  await press("Terima bayar");
  await press("Bagi metode");
  await fill("Transfer", "20.000");
  await press("Simpan pembayaran");

  await expectText("Pembayaran Rp24.500 diterima");
  const payments = await business.list("payments");
  expect(payments.filter((payment) => payment.orderId === orderId)).toMatchObject([
    { method: "transfer", amountIdr: 20000 },
    { method: "cash", amountIdr: 4500 },
  ]);
});
