/** @jest-environment-options {"isTriggerless": true} */
import { advanceOrder } from "../../../data/orders/orderUpdates.js";
import { receiveTransfer, sendTransfer } from "../../../data/transfers/commands.js";
import { formatOrderLink } from "../../../domain/orders/orderCode.js";
import { expectNoText, expectText, fill, press, pressTab } from "../../support/app.js";
import { createTestBusiness, DEPOK } from "../../support/business.js";
import { createId } from "../../support/clients.js";
import { renderScreen } from "../../support/renderScreen.js";
import { addOrder } from "../../support/trading.js";
import { waitUntil } from "../../support/waitUntil.js";

let business;
let sender;
let recipient;
let orderId;

beforeEach(async () => {
  business = await createTestBusiness();
  [sender, recipient, { orderId }] = await Promise.all([
    business.addStaff("operator"),
    business.addStaff("operator", { branchId: DEPOK.id, name: "Dimas" }),
    addOrder(business.owner),
  ]);
});

async function sendToDepok(order) {
  const ids = { transferId: createId(), orderId: order.orderId };
  await sendTransfer(sender, { ...ids, toBranchId: DEPOK.id });
  return ids;
}

test("an order cannot advance in transit, and lists under the destination after receipt", async () => {
  await renderScreen(sender, "OrderDetail", { orderId });
  await expectText("Mulai cuci");
  await press("Pindah");
  await press("Kirim ke Depok");

  await expectText("Sedang dikirim ke Depok");
  await expectNoText("Mulai cuci");
  await expect(advanceOrder(sender, { orderId, expectedStatus: "received" })).rejects.toMatchObject(
    {
      code: "order/in-transit",
    },
  );

  await renderScreen(recipient, "TransferList");
  await press("Terima TBT-0001");
  await expectText("Sudah tiba");
  await press("Kembali");
  await pressTab("Pesanan");
  await press("Mulai cuci");

  await waitUntil(async () =>
    expect(await business.read(`orders/${orderId}`)).toMatchObject({
      branchId: "depok",
      status: "washing",
    }),
  );
});

test("a scanned and a typed order are sent as one batch", async () => {
  await addOrder(business.owner);
  const app = await renderScreen(sender, "TransferList");
  await press("Pindai dan kirim");

  await app.scanCode(formatOrderLink(orderId));
  await expectText("Kirim 1 pesanan");
  await fill("Kode pesanan", "tbt0002");
  await press("Cari");
  await press("Kirim 2 pesanan");
  await press("Kirim ke Depok");

  await expectText("Sedang dikirim dari Tebet");
  await expectText("2 pesanan");
});

test("a scan made during another order's lookup keeps both orders", async () => {
  const secondOrder = await addOrder(business.owner);
  const app = await renderScreen(sender, "TransferBatch");

  await Promise.all([orderId, secondOrder.orderId].map((id) => app.scanCode(formatOrderLink(id))));

  await expectText("Kirim 2 pesanan");
});

test("a partly sent batch keeps only the rejected order", async () => {
  const secondOrder = await addOrder(business.owner);
  const app = await renderScreen(sender, "TransferBatch");
  await app.scanCode(formatOrderLink(orderId));
  await app.scanCode(formatOrderLink(secondOrder.orderId));
  await press("Kirim 2 pesanan");
  await sendToDepok(secondOrder);

  await press("Kirim ke Depok");

  await expectText("Belum tersimpan: TBT-0002.");
  await expectText("Kirim 1 pesanan");
});

test("the destination receives every incoming order at once", async () => {
  await sendToDepok({ orderId });
  await sendToDepok(await addOrder(business.owner));
  await renderScreen(recipient, "TransferList");

  await press("Terima semua");
  await press("Terima 2 pesanan");

  await expectText("2 pesanan diterima");
  expect(await business.list("orders")).toMatchObject([
    { branchId: "depok" },
    { branchId: "depok" },
  ]);
});

test("a recall unlocks the order and appears in its history", async () => {
  await sendToDepok({ orderId });
  await renderScreen(sender, "OrderDetail", { orderId });

  await press("Tarik TBT-0001");
  await press("Tarik kiriman");

  await expectText(/Ditarik Joko/);
  await expectText("Mulai cuci");
});

test("the destination sends an order back", async () => {
  await receiveTransfer(recipient, await sendToDepok({ orderId }));
  await renderScreen(recipient, "OrderDetail", { orderId });

  await press("Kirim balik ke Tebet");
  await press("Kirim ke Tebet");

  await expectText("Depok → Tebet");
});
