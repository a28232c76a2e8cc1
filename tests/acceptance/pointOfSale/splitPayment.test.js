import { expectText, fill, press } from "../../support/app.js";
import { createTestBusiness } from "../../support/business.js";
import { openScreen } from "../../support/openScreen.js";
import { addCashSession, addOrder } from "../../support/trading.js";

let business;
let cashier;
let order;

beforeEach(async () => {
  business = await createTestBusiness();
  cashier = await business.addStaff("cashier");
  await addCashSession(cashier);
  order = await addOrder(cashier);
});

test("a stored order is paid by two methods in one sheet", async () => {
  await openScreen(cashier, "OrderDetail", { orderId: order.orderId });

  await press(/^(Terima bayar|Bayar)$/);
  await press("Bagi metode");
  await fill("Transfer", "20.000");
  await press("Simpan pembayaran");

  await expectText("Pembayaran Rp24.500 diterima");
  expect(await business.list("payments")).toMatchObject([
    { method: "transfer", amountIdr: 20000 },
    { method: "cash", amountIdr: 4500 },
  ]);
});

test("a customer's receivables are settled by two methods in one sheet", async () => {
  const { customerId } = order;
  await addOrder(cashier, { customerId });
  await openScreen(cashier, "CustomerBalance", { customerId });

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
