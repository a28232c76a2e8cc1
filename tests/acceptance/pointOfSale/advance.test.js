/** @jest-environment-options {"isTriggerless": true} */
import { formatOrderLink } from "../../../domain/orders/orderCode.js";
import { createOrderLine } from "../../../domain/orders/orderPricing.js";
import { expectText, fill, press } from "../../support/app.js";
import { createTestBusiness, KILOAN } from "../../support/business.js";
import { seedDocuments } from "../../support/database.js";
import { expectStoredOrder, openOrderDetail, openOrderList } from "../../support/orderScreens.js";
import { renderScreen } from "../../support/renderScreen.js";
import { addOrder, addOrderFor } from "../../support/trading.js";

let business;
let cashier;

beforeEach(async () => {
  business = await createTestBusiness();
  [cashier] = await Promise.all([business.addStaff("cashier"), business.addStaff("operator")]);
});

test("received to ready takes three taps", async () => {
  const orderId = await addOrderFor(cashier, "Rina");
  await openOrderList(cashier);

  await press("Rina");
  await press("Langsung siap");
  await press("Tandai siap");

  await expectStoredOrder(business, orderId, { status: "ready" });
});

test("an iron-only order starts with ironing", async () => {
  const lines = [createOrderLine({ ...KILOAN, requiresWashing: false }, 3)];
  const { orderId } = await addOrder(cashier, { lines });
  await openOrderList(cashier);

  await press("Mulai setrika");

  await expectStoredOrder(business, orderId, { status: "ironing" });
});

test("a stage is credited to the colleague whom the user names", async () => {
  await openOrderDetail(cashier, await addOrderFor(cashier, "Rina", "washing"));

  await press("Oleh rekan");
  await press("Joko");
  await press("Selesai cuci");

  await expectText("Mulai setrika");
  await press("Riwayat");
  await expectText("Dicuci oleh");
  await expectText("Joko");
});

test("the jump waits for the worker of a stage that has a piece rate", async () => {
  await seedDocuments({ [business.path]: { pieceRateStages: ["packing"] } });
  const orderId = await addOrderFor(cashier, "Rina");
  await openOrderDetail(cashier, orderId);
  await press("Langsung siap");
  await press("Tandai siap");
  await expectText("Pilih siapa yang mengerjakannya.");

  await press("Joko");
  await press("Tandai siap");

  await expectStoredOrder(business, orderId, {
    workCredits: { washing: { staffName: "Sari" }, packing: { staffName: "Joko" } },
  });
});

test("with piece rates, continuous scanning credits the chosen colleague", async () => {
  await seedDocuments({ [business.path]: { pieceRateStages: ["ironing"] } });
  const orderId = await addOrderFor(cashier, "Rina", "ironing");
  const { scanCode } = await renderScreen(cashier, "Scanner");
  await press("Beruntun");

  await press("Joko");
  await scanCode(formatOrderLink(orderId));

  await expectStoredOrder(business, orderId, { workCredits: { ironing: { staffName: "Joko" } } });
});

test("an order that becomes ready offers the rack and the message", async () => {
  const orderId = await addOrderFor(cashier, "Rina", "ironed");
  await openOrderDetail(cashier, orderId);

  await press("Tandai siap");
  await fill("Rak", "b3");
  await press("Kabari lewat WhatsApp");

  await expectText("Buka WhatsApp");
  await expectStoredOrder(business, orderId, { status: "ready", rackCode: "B3" });
});
