import { expectText, press, renderApp } from "../../support/app.js";
import { createTestBusiness } from "../../support/business.js";
import { decodeHtmlQrCode } from "../../support/receipts.js";
import { renderScreen } from "../../support/renderScreen.js";
import { addCustomer, addOrder } from "../../support/trading.js";
import { waitForCall } from "../../support/waitForCall.js";
import { fetchPage, readReceiptUrl } from "../../support/web.js";

let business;
let cashier;

beforeAll(async () => {
  business = await createTestBusiness();
  cashier = await business.addStaff("cashier");
});

test("a printed receipt's QR code opens its page for the customer, and its order for staff", async () => {
  const { orderId } = await addOrder(cashier);
  const { device } = await renderScreen(cashier, "Receipt", { orderId });
  await press("Cetak nota");
  const url = decodeHtmlQrCode((await waitForCall(device.printer.printHtml)).html);

  const { text } = await fetchPage(url);
  const { scanCode } = await renderScreen(cashier, "Scanner");
  await scanCode(url);

  expect(text).toContain("Cucian Kak Rina sudah kami terima");
  expect(text).toContain("Sisa tagihan Rp24.500");
  await expectText("Rina Wulandari");
});

test("a wrong token shows nothing of the order", async () => {
  const { orderId, code } = await addOrder(cashier);
  const url = await readReceiptUrl(business, orderId);

  const { status, text } = await fetchPage(url.replace(/\w+$/, "0".repeat(32)));

  expect(status).toBe(404);
  expect(text).toContain("Nota tidak ditemukan");
  expect(text).not.toContain(code);
});

test("a name that holds HTML stays text", async () => {
  const customerId = await addCustomer(cashier, { name: "<i>Ani&</i>" });
  const { orderId } = await addOrder(cashier, { customerId });

  const { text } = await fetchPage(await readReceiptUrl(business, orderId));

  expect(text).toContain("Cucian Kak &lt;i&gt;Ani&amp;&lt;/i&gt; sudah");
});

test("the sign-in screen links to the privacy policy in its language", async () => {
  const { device } = await renderApp(null, { language: "en" });

  await press("Privacy policy");

  const { text } = await fetchPage(await waitForCall(device.linking.openUrl));
  expect(text).toContain("A PIN is stored only as a hash");
});
