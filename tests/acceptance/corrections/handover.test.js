/** @jest-environment-options {"isTriggerless": true} */
import { createOrderDeliveries } from "../../../data/deliveries/commands.js";
import { editOrder } from "../../../data/orders/commands.js";
import { formatOrderLink } from "../../../domain/orders/orderCode.js";
import { createOrderLine } from "../../../domain/orders/orderPricing.js";
import { expectText, fill, press } from "../../support/app.js";
import { createTestBusiness, KILOAN } from "../../support/business.js";
import { expectStoredOrder, openOrderDetail } from "../../support/orderScreens.js";
import { renderScreen } from "../../support/renderScreen.js";
import {
  addCashSession,
  addOrder,
  addReadyOrder,
  advanceToStatus,
  createEditInput,
} from "../../support/trading.js";

let business;
let cashier;
let operator;
let tender;

beforeAll(async () => {
  business = await createTestBusiness();
  cashier = await business.addStaff("cashier");
  operator = await business.addStaff("operator");
  tender = { sessionId: await addCashSession(cashier), method: "cash", tenderedIdr: 24500 };
});

test("a cashier is offered payment first, and can leave the balance for later", async () => {
  const { orderId } = await addReadyOrder(cashier);
  await openOrderDetail(cashier, orderId);

  await press("Serahkan");
  await expectText("Terima dan serahkan");
  await press("Serahkan, bayar nanti");

  await expectStoredOrder(business, orderId, { status: "delivered", balanceIdr: 24500 });
});

test("a refund due is paid before the handover", async () => {
  const { orderId } = await addOrder(cashier, { tender });
  const order = await business.read(`orders/${orderId}`);
  await editOrder(business.owner, createEditInput(order, [createOrderLine(KILOAN, 3)]));
  await advanceToStatus(cashier, orderId, "ready");
  await openOrderDetail(cashier, orderId);

  await press("Serahkan");
  await expectText("Serahkan, kembalikan dana nanti");
  await press("Kembalikan dana");
  await fill("Alasan", "Salah timbang");
  await press("Kembalikan Rp3.500");
  await press("Serahkan");

  await expectStoredOrder(business, orderId, { status: "delivered", paidIdr: 21000 });
});

test("a paid order with an open delivery asks first", async () => {
  const { orderId } = await addReadyOrder(cashier, { tender });
  const request = { address: "Jl. Tebet Raya 1", pickup: false, dropoff: true };
  await createOrderDeliveries(cashier, { orderId, request });
  await openOrderDetail(cashier, orderId);

  await press("Serahkan");
  await expectText("Tugas kurir belum tuntas");
  await press("Diambil pelanggan");

  await expectStoredOrder(business, orderId, { status: "delivered" });
});

describe("continuous scanning", () => {
  async function scanAsOperator(orderId) {
    const { scanCode } = await renderScreen(operator, "Scanner");
    await press("Beruntun");
    await expectText("Setiap kantong maju satu tahap");
    await scanCode(formatOrderLink(orderId));
  }

  test("stops at ready, also for a paid order", async () => {
    const { orderId } = await addReadyOrder(cashier, { tender });

    await scanAsOperator(orderId);

    await expectText("Siap diambil · Lunas");
    await expectStoredOrder(business, orderId, { status: "ready" });
  });

  test("asks an operator before an unpaid order is handed over", async () => {
    const { orderId } = await addReadyOrder(cashier);
    await scanAsOperator(orderId);

    await press("Serahkan");
    await expectText("Sisa tagihan");
    await press("Serahkan, bayar nanti");

    await expectText("Diserahkan · Sisa Rp24.500");
  });
});
