/** @jest-environment-options {"isTriggerless": true} */
import { printAsync } from "expo-print";
import { closeCashSession } from "../../../data/cash/commands.js";
import { createFakeDevice } from "../../../dev/fakes/createFakeDevice.js";
import { printer } from "../../../device/printer.js";
import { setPrintMethod } from "../../../hooks/usePreferenceStore.js";
import { expectText, fill, press, renderApp } from "../../support/app.js";
import { createTestBusiness } from "../../support/business.js";
import { parseRawBtUrl } from "../../support/receipts.js";
import { addCashSession, addCustomer, addOrder } from "../../support/trading.js";
import { renderScreen } from "../../support/renderScreen.js";
import { waitForCall } from "../../support/waitForCall.js";
import { waitUntil } from "../../support/waitUntil.js";

let business;
let cashier;
let sessionId;
let orderId;

beforeAll(async () => {
  business = await createTestBusiness();
  cashier = await business.addStaff("cashier");
  sessionId = await addCashSession(cashier);
  const tender = { sessionId, method: "cash", tenderedIdr: 10000 };
  ({ orderId } = await addOrder(cashier, { tender }));
  await closeCashSession(cashier, { sessionId, closingCountIdr: 109500 });
});

beforeEach(() => {
  printAsync.mockReset();
});

async function openReceipt(client, options) {
  const app = await renderScreen(client, "Receipt", { orderId }, options);
  return app;
}

test("an operator, who cannot read payments, prints the right balance through RawBT", async () => {
  setPrintMethod("rawBt");
  const { device } = await openReceipt(await business.addStaff("operator"));

  await press("Cetak nota");

  expect(parseRawBtUrl(await waitForCall(device.linking.openUrl)).lines).toEqual(
    expect.arrayContaining([
      "Dibayar                 Rp10.000",
      "Sisa tagihan            Rp14.500",
    ]),
  );
});

test("the bag label is shared as a PDF", async () => {
  const { device } = await openReceipt(cashier);

  await press("Label kantong");
  await expectText("Cetak label");
  await press("Bagikan PDF");

  expect(await waitForCall(device.printer.sharePdf)).toMatchObject({
    fileName: "Label-TBT-0001.pdf",
    width: 164,
  });
});

test("without RawBT, the app says so and offers the print dialog", async () => {
  setPrintMethod("rawBt");
  const { device } = await openReceipt(cashier);
  device.linking.openUrl = (url) => Promise.reject(new Error(`No app handles url ${url}`));

  await press("Cetak nota");
  await expectText("RawBT belum terpasang");
  await press("Cetak lewat dialog HP");

  expect((await waitForCall(device.printer.printHtml)).html).toContain("TBT-0001");
});

test("a cancelled print dialog is reported, and printing works again", async () => {
  printAsync.mockRejectedValueOnce({ code: "ERR_PRINT_INCOMPLETE" });
  await openReceipt(cashier, { device: { ...createFakeDevice(), printer } });

  await press("Cetak nota");
  await expectText("Pencetakan dibatalkan. Belum ada yang tercetak.");
  await press("Cetak nota");

  await waitUntil(() => expect(printAsync).toHaveBeenCalledTimes(2));
});

test("printing ignores the system font size", async () => {
  await printer.printHtml({ html: "<p>Nota</p>", width: 164, height: 400 });

  expect(printAsync).toHaveBeenLastCalledWith(expect.objectContaining({ textZoom: 100 }));
});

test("a closed session's report prints its variance", async () => {
  const { device } = await renderScreen(cashier, "SessionReport", { sessionId });

  await press("Cetak laporan");

  expect((await waitForCall(device.printer.printHtml)).html).toMatch(/Selisih\D+−Rp500/);
});

test("the test page uses the owner's header and this device's printer settings", async () => {
  const { device } = await renderScreen((await createTestBusiness()).owner, "ReceiptSettings");
  await press("Ubah teks");
  await fill("Teks atas", "Buka 24 jam");
  await press("Simpan teks nota");
  await press("80 mm");
  await press("Bluetooth lewat RawBT");
  await expectText("Buka 24 jam");

  await press("Tes cetak");

  const { lines } = parseRawBtUrl(await waitForCall(device.linking.openUrl));
  expect(lines.map((line) => line.trim())).toEqual(
    expect.arrayContaining(["Buka 24 jam", "-".repeat(48)]),
  );
});

test("redeemed points give one balance on screen, receipt, message and receivables", async () => {
  const { owner, seed } = await createTestBusiness();
  const customerId = await addCustomer(owner, { phone: "081200000142" });
  await seed(`customers/${customerId}`, { points: 2000 });
  const order = await addOrder(owner, { customerId, pointsRedeemed: 2000 });
  const { device, openRoute } = await renderApp(owner);

  await openRoute("OrderDetail", { orderId: order.orderId });
  await press("Cetak");
  await expectText("Rp22.500");
  expect((await waitForCall(device.printer.printHtml)).html).toMatch(/Sisa tagihan\D+Rp22\.500/);

  await press("Kabari");
  await press("Salin");
  expect(await waitForCall(device.clipboard.copyText)).toContain("Sisa tagihan Rp22.500");

  await openRoute("ReceivableList");
  await expectText("Rina Wulandari");
  await expectText("Rp22.500");
});
