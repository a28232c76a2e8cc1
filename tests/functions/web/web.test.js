import { Buffer } from "node:buffer";
import { deleteCustomer } from "../../../data/customers/commands.js";
import { changeOrderCustomer } from "../../../data/orders/commands.js";
import { BUSINESSES } from "../../../dev/demoData/catalog.js";
import { DEPOK, TEBET } from "../../support/business.js";
import { createTradingBusiness, runCorrection } from "../../support/corrections.js";
import { seedDocuments } from "../../support/database.js";
import { addDelivery } from "../../support/deliveries.js";
import { decodeHtmlQrCode, decodePngQrCode } from "../../support/receipts.js";
import { addCustomer, addPayment, advanceToStatus } from "../../support/trading.js";
import { fetchPage, readReceiptUrl } from "../../support/web.js";

const QRIS_PAYLOAD = BUSINESSES[0].branches[0].qris;

let business;

beforeAll(async () => {
  business = await createTradingBusiness({ branches: [{ ...TEBET, qris: QRIS_PAYLOAD }, DEPOK] });
});

async function fetchReceipt(orderId) {
  return fetchPage(await readReceiptUrl(business, orderId));
}

describe("a receipt", () => {
  test("is neither indexed nor cached, sends no referrer, and allows no script", async () => {
    const { headers } = await fetchReceipt(await business.addUnpaidOrder());

    expect(Object.fromEntries(headers)).toMatchObject({
      "x-robots-tag": "noindex",
      "cache-control": "no-store",
      "referrer-policy": "no-referrer",
      "content-security-policy": expect.stringMatching(/^default-src 'none'; style-src 'sha256-/),
    });
  });

  test("holds no surname, phone, address or note", async () => {
    const profile = { name: "Dewi Anggraini", phone: "081255550142", address: "Jl. Kenanga 9" };
    const customerId = await addCustomer(business.cashier, profile);

    const { source } = await fetchReceipt(
      await business.addUnpaidOrder({ customerId, note: "Sering menawar" }),
    );

    expect(source).toContain("Dewi");
    expect(source).not.toMatch(/Anggraini|5555-?0142|Kenanga|menawar/);
  });

  test("lists the payment and the points", async () => {
    const customerId = await addCustomer(business.cashier, { name: "Tono" });

    const { text } = await fetchReceipt(await business.addPaidOrder({ customerId }));

    expect(text).toMatch(
      /Sudah dibayar Rp24.500 Tunai · .+ Rp24.500 Lunas Saldo poin 245 \+245 dari/,
    );
  });

  test("lists four payments, and the sum of the others", async () => {
    const orderId = await business.addUnpaidOrder();
    for (const tenderedIdr of Array(6).fill(1000)) {
      await addPayment(business.cashier, { orderId, sessionId: business.sessionId, tenderedIdr });
    }

    expect((await fetchReceipt(orderId)).text).toMatch(
      /Sudah dibayar Rp6.000 (Tunai · [^R]+Rp1.000 ){4}Transaksi lainnya Rp2.000 Sisa tagihan Rp18.500/,
    );
  });

  test("shows the branch's QRIS code, and offers it as a file", async () => {
    const { source } = await fetchReceipt(await business.addUnpaidOrder());

    const response = await fetch(/href="([^"]+qris\.png)"/.exec(source)[1]);

    expect(decodeHtmlQrCode(source)).toBe(QRIS_PAYLOAD);
    expect(decodePngQrCode(Buffer.from(await response.arrayBuffer()))).toBe(QRIS_PAYLOAD);
  });

  test("names the origin while another branch works on the order", async () => {
    const orderId = await business.addUnpaidOrder();
    await business.transferToDepok(orderId);

    expect((await fetchReceipt(orderId)).text).toContain("Melati Laundry Tebet");
  });

  test("says when the drop-off is on the way", async () => {
    const { cashier, customerId } = business;
    const { orderId, deliveryId } = await addDelivery(cashier, {
      kind: "dropoff",
      orderStatus: "ready",
      customerId,
    });
    const { id, ...delivery } = await business.read(`deliveries/${deliveryId}`);
    await business.seed(`deliveries/${id}`, { ...delivery, status: "en_route" });

    expect((await fetchReceipt(orderId)).text).toContain("sedang diantar");
  });
});

describe("an address ends", () => {
  test("when the order moves to another customer, who gets a new one", async () => {
    const orderId = await business.addUnpaidOrder();
    const previousUrl = await readReceiptUrl(business, orderId);
    const customerId = await addCustomer(business.cashier, { name: "Budi" });

    await runCorrection(changeOrderCustomer, business.owner, {
      orderId,
      customerId,
      expectedRevision: 1,
    });

    expect((await fetchPage(previousUrl)).status).toBe(404);
    expect((await fetchReceipt(orderId)).text).toContain("Kak Budi");
  });

  test("when the customer is deleted", async () => {
    const customerId = await addCustomer(business.cashier, { name: "Wati" });
    const orderId = await business.addPaidOrder({ customerId });
    await advanceToStatus(business.cashier, orderId, "delivered");

    await deleteCustomer(business.cashier, { customerId });

    expect((await fetchReceipt(orderId)).status).toBe(404);
  });

  test("as soon as the deletion of the business starts", async () => {
    const deletedBusiness = await createTradingBusiness();
    const url = await readReceiptUrl(deletedBusiness, await deletedBusiness.addUnpaidOrder());

    await seedDocuments({ [`businessDeletions/${deletedBusiness.id}`]: { pinOnlyUserIds: [] } });

    expect((await fetchPage(url)).status).toBe(404);
  });
});

test.each(["/", "/n/melati/order/abc", `/n/melati/unknown/${"0".repeat(32)}`])(
  "%s is not found",
  async (path) => {
    expect((await fetchPage(business.owner.webBaseUrl + path)).status).toBe(404);
  },
);

test.each([
  ["/privasi", "Kebijakan privasi"],
  ["/privacy", "Privacy policy"],
  ["/hapus-akun", "Hapus akun"],
  ["/delete-account", "Delete account"],
])("%s is the page %j, with the configured contact", async (path, title) => {
  const { text, source } = await fetchPage(business.owner.webBaseUrl + path);

  expect(text).toContain(`PT Contoh Lipat ${title}`);
  expect(source).toContain('href="mailto:privasi@lipat.test?');
});
