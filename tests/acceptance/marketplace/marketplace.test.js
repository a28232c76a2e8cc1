import { deleteProduct, saveProduct } from "../../../data/marketplace/products.js";
import { createFakeDevice } from "../../../dev/fakes/createFakeDevice.js";
import { useCartStore } from "../../../hooks/marketplace/useCartStore.js";
import { expectNoText, expectText, fill, findLabel, press, renderApp } from "../../support/app.js";
import { createTestBusiness } from "../../support/business.js";
import { createId } from "../../support/clients.js";
import { readCollection, readDocument } from "../../support/database.js";
import { addStockItem } from "../../support/equipment.js";
import {
  disconnectDuringSave,
  renderProxiedApp,
  setNetworkOnline,
} from "../../support/interruptions.js";
import { addProduct, createSeller, DETERGENT, startCheckout } from "../../support/marketplace.js";
import { openScreen } from "../../support/openScreen.js";
import {
  setGatewayFault,
  setGatewayStatus,
  submitPaymentPage,
} from "../../support/paymentGateway.js";
import { reloadStore } from "../../support/reloadStore.js";
import { waitUntil } from "../../support/waitUntil.js";

let seller;
let buyer;
let title;
// Rp85.000, with stock 5.
let productId;

beforeAll(async () => {
  seller = await createSeller();
});

beforeEach(async () => {
  buyer = await createTestBusiness();
  title = `Sabun ${createId()}`;
  productId = await addProduct(seller, { title });
});

function createPayingDevice() {
  return { ...createFakeDevice(), browser: { openPage: (url) => submitPaymentPage(url) } };
}

async function addTwoToCart(options) {
  const app = await renderApp(buyer.owner, options);
  await app.openRoute("Marketplace");
  await fill("Cari perlengkapan laundry", title);
  await press(title);
  await press("Masukkan keranjang");
  await press(`Tambah ${title}`);
}

async function checkOutCart() {
  await press("Lihat keranjang");
  await press("Lanjut bayar ke Kenanga Laundry");
  await fill("Nomor HP penerima", "0812 0000 0142");
  await press("Bayar Rp170.000");
}

async function readStatusesAndStock() {
  const purchases = await readCollection("purchases");
  return {
    statuses: purchases
      .filter((purchase) => purchase.productId === productId)
      .map(({ status }) => status),
    stock: (await readDocument(`products/${productId}`)).stock,
  };
}

test("buying 2 of 5 and paying gives a paid purchase and stock 3", async () => {
  await addTwoToCart({ device: createPayingDevice() });

  await checkOutCart();

  await expectText("Pembayaran berhasil");
  expect(await readStatusesAndStock()).toEqual({ statuses: ["paid"], stock: 3 });
});

test("cancelling the payment gives a failed purchase and stock 5", async () => {
  await addTwoToCart();
  await checkOutCart();

  await press("Batalkan");
  await press("Ya, batalkan pembelian");

  await expectText("Gagal");
  expect(await readStatusesAndStock()).toEqual({ statuses: ["failed"], stock: 5 });
});

test("an unreachable gateway leaves the payment unconfirmed until it is resumed", async () => {
  await addTwoToCart({ device: createPayingDevice() });
  await setGatewayFault(seller.serverKey, "unavailable");
  await checkOutCart();
  await expectText("Pembayaran belum terkonfirmasi");

  await setGatewayFault(seller.serverKey, null);
  await press("Lanjutkan pembayaran");

  await expectText("Pembayaran berhasil");
});

test("the seller sees a flagged sale with the buyer's contact, and marks it handled", async () => {
  const sale = await startCheckout(buyer.owner, productId);
  await deleteProduct(seller.owner, productId);
  await submitPaymentPage(sale.paymentUrl);
  const app = await renderApp(seller.owner, { language: "en" });
  await app.openRoute("Marketplace");

  await press("Review");
  await press(title);
  await expectText(/0812-0000-0142\sJl. Tebet Raya No. 45/);
  await press("Mark as handled");

  await expectText("The seller has marked this as handled.");
});

test("a cart survives a restart, and only its user sees it", async () => {
  await addTwoToCart();
  await reloadStore(useCartStore);

  await (await renderApp(await buyer.addStaff("owner"))).openRoute("Cart");
  await expectText("Keranjang masih kosong");
  await (await renderApp(buyer.owner)).openRoute("Cart");
  await expectText("Rp170.000");
});

test("a new seller connects Midtrans, then adds, edits and deletes a listing", async () => {
  const app = await renderApp(buyer.owner);
  await app.openRoute("ListingList");
  await press("Hubungkan Midtrans");
  await fill("Server Key", ` SB-Mid-server-${createId()} `);
  await fill("Nomor WhatsApp penjual", "0812 0000 0777");
  await press("Hubungkan Midtrans");
  await expectText("Pasar ini hanya menerima akun Midtrans mode Sandbox.");
  await press("Sandbox");
  await press("Hubungkan Midtrans");

  await press("Jual barang");
  await fill("Nama barang", "Hanger");
  await fill("Harga, termasuk ongkir", "1500");
  await fill("Stok", "1.200");
  await press("Simpan barang");
  await press("Stok 1.200");
  await fill("Stok", "4");
  await press("Simpan barang");
  await press("Sisa 4");
  await press("Hapus barang");
  await expectText("Hapus dari Pasar?");
  await press("Hapus barang");

  await expectText("Belum ada jualan");
});

test("a checkout whose response was lost keeps one amount after the price is lowered", async () => {
  const app = await renderProxiedApp(buyer.owner);
  await app.openRoute("ProductDetail", { productId });
  await press("Masukkan keranjang");
  await press("Lihat keranjang");
  await press("Lanjut bayar ke Kenanga Laundry");
  await fill("Nomor HP penerima", "0812 0000 0142");
  await disconnectDuringSave(app, "Bayar Rp85.000", { isCommitted: true });
  await saveProduct(seller.owner, { ...DETERGENT, productId, priceIdr: 20000 });

  await setNetworkOnline(app, true);

  await expectText("Lanjutkan pembayaran");
  await expectText("1 × Rp85.000");
  expectNoText("Bayar Rp20.000");
  expect(await readStatusesAndStock()).toEqual({ statuses: ["pending"], stock: 5 });
});

test("cancelling a purchase that turns out to be paid says so", async () => {
  const { checkoutId, paymentUrl } = await startCheckout(buyer.owner, productId);
  await setGatewayStatus(paymentUrl, "settlement");
  await openScreen(buyer.owner, "CheckoutDetail", { checkoutId });

  await press("Batalkan");
  await press("Ya, batalkan pembelian");

  await expectText("Pembayaran berhasil");
  await expectText("Pembelian ini sudah dibayar, jadi tidak bisa dibatalkan.");
});

test("a paid sale notifies its seller, who ships it from the badge", async () => {
  const newSeller = await createSeller();
  const sale = await startCheckout(buyer.owner, await addProduct(newSeller, { title }));
  await openScreen(newSeller.owner, "Marketplace");
  await expectText("Jualan Anda");

  await submitPaymentPage(sale.paymentUrl);
  await expectText("Penjualan lunas, siap dikirim");
  expect(await findLabel("Penjualan")).toHaveAccessibilityValue({ text: "Perlu dikirim" });
  await press("Kirim");
  await press(/^Melati Laundry · \d/);
  await press("Tandai dikirim");
  await fill("Nomor resi", "JT123");
  await press("Simpan pengiriman");

  await expectText("Barang dalam perjalanan");
  await expectText("JT123");
});

test("a buyer asks the seller a question before paying", async () => {
  const { device } = await openScreen(buyer.owner, "ProductDetail", { productId });

  await press("Tanya penjual");

  await waitUntil(() => expect(device.linking.openUrl.calls[0]).toContain("phone=6281200000777"));
});

test("a buyer reports a listing", async () => {
  await openScreen(buyer.owner, "ProductDetail", { productId });

  await press("Menu barang");
  await press("Laporkan barang");
  await press("Memakai nama usaha lain");
  await press("Kirim laporan");

  await expectText("Laporan terkirim. Terima kasih.");
  expect(await readDocument(`listingReports/${productId}_${buyer.id}`)).toMatchObject({
    reason: "impersonation",
  });
});

test("a hidden seller's listings leave the marketplace until they are shown again", async () => {
  await openScreen(buyer.owner, "Marketplace");
  await fill("Cari perlengkapan laundry", title);
  await press(title);
  await press("Menu barang");
  await press("Sembunyikan penjual");
  await press("Sembunyikan");
  await expectText("Tidak ada yang cocok");

  await fill("Cari perlengkapan laundry", "");
  await press("Atur");
  await press("Tampilkan Kenanga Laundry");
  await expectText("Semua penjual tampil");
  await press("Kembali");
  await fill("Cari perlengkapan laundry", title);

  await expectText(title);
});

test("an edit during a sale reports the new stock before it saves", async () => {
  await openScreen(seller.owner, "ListingForm", { productId });
  await fill("Harga, termasuk ongkir", "90000");
  await submitPaymentPage((await startCheckout(buyer.owner, productId)).paymentUrl);

  await press("Simpan barang");
  await expectText(/^Stok berubah dari 5 menjadi 3/);
  await press("Simpan barang");

  await expectText("Barang tersimpan");
  expect(await readDocument(`products/${productId}`)).toMatchObject({ priceIdr: 90000, stock: 3 });
});

test("the marketplace asks a seller whose key was revoked for a new one", async () => {
  const newSeller = await createSeller();
  await setGatewayFault(newSeller.serverKey, "revoked");
  await startCheckout(buyer.owner, await addProduct(newSeller));
  await openScreen(newSeller.owner, "Marketplace");

  await press("Masukkan Server Key baru");

  await expectText("Kunci ditolak");
});

test("a buyer receives a purchase, and adds it to the stock and the expenses", async () => {
  const itemId = await addStockItem(buyer.owner, { unit: "pcs" });
  const { checkoutId, paymentUrl } = await startCheckout(buyer.owner, productId);
  await submitPaymentPage(paymentUrl);
  await openScreen(buyer.owner, "CheckoutDetail", { checkoutId });

  await press("Barang sudah diterima");
  await press(`Catat ${title}`);
  await press("Deterjen");
  await press("Simpan stok dan pengeluaran");

  await expectText("Sudah masuk stok");
  expect((await buyer.read(`stockItems/${itemId}`)).qty).toBe(12);
  expect(await buyer.list("expenses")).toMatchObject([{ amountIdr: 170000, sessionId: null }]);
});
