import { deleteProduct } from "../../../data/marketplace/products.js";
import { createFakeDevice } from "../../../dev/fakes/createFakeDevice.js";
import { useCartStore } from "../../../hooks/marketplace/useCartStore.js";
import { expectText, fill, press, renderApp } from "../../support/app.js";
import { createTestBusiness } from "../../support/business.js";
import { createId } from "../../support/clients.js";
import { readCollection, readDocument } from "../../support/database.js";
import { addProduct, createSeller, startCheckout } from "../../support/marketplace.js";
import { setGatewayFault, submitPaymentPage } from "../../support/paymentGateway.js";
import { reloadStore } from "../../support/reloadStore.js";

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
