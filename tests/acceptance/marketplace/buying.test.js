import { hideSeller } from "../../../data/marketplace/hiddenSellers.js";
import { saveProduct } from "../../../data/marketplace/products.js";
import { createFakeDevice } from "../../../dev/fakes/createFakeDevice.js";
import { updateCart, useCartStore } from "../../../hooks/marketplace/useCartStore.js";
import { expectNoText, expectText, fill, press, renderApp } from "../../support/app.js";
import { createTestBusiness } from "../../support/business.js";
import { createId } from "../../support/clients.js";
import { readCollection, readDocument } from "../../support/database.js";
import { addStockItem } from "../../support/equipment.js";
import {
  disconnectDuringSave,
  renderProxiedApp,
  setNetworkOnline,
} from "../../support/interruptions.js";
import {
  addPaidCheckout,
  addProduct,
  createSeller,
  DETERGENT,
  startCheckout,
} from "../../support/marketplace.js";
import {
  setGatewayFault,
  setGatewayStatus,
  submitPaymentPage,
} from "../../support/paymentGateway.js";
import { reloadStore } from "../../support/reloadStore.js";
import { renderScreen } from "../../support/renderScreen.js";
import { waitForCall } from "../../support/waitForCall.js";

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

afterEach(() => setGatewayFault(seller.serverKey, null));

function createPayingDevice() {
  return { ...createFakeDevice(), browser: { openPage: (url) => submitPaymentPage(url) } };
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

function addToCart(qty) {
  updateCart(buyer.owner.userId, () => [{ productId, title, qty }]);
}

async function fillCheckoutForm({ openRoute }, qty) {
  addToCart(qty);
  await openRoute("Checkout", { sellerBusinessId: seller.id });
  await fill("Nomor HP penerima", "0812 0000 0142");
}

describe("a checkout", () => {
  test("buying 2 of 5 and paying gives a paid purchase and stock 3", async () => {
    await renderScreen(buyer.owner, "Marketplace", {}, { device: createPayingDevice() });
    await fill("Cari perlengkapan laundry", title);
    await press(title);
    await press("Masukkan keranjang");
    await press(`Tambah ${title}`);
    await press("Lihat keranjang");
    await press("Lanjut bayar ke Kenanga Laundry");
    await fill("Nomor HP penerima", "0812 0000 0142");

    await press("Bayar Rp170.000");

    await expectText("Pembayaran berhasil");
    expect(await readStatusesAndStock()).toEqual({ statuses: ["paid"], stock: 3 });
  });

  test("cancelling the payment gives a failed purchase and stock 5", async () => {
    await fillCheckoutForm(await renderApp(buyer.owner), 2);
    await press("Bayar Rp170.000");

    await press("Batalkan");
    await press("Ya, batalkan pembelian");

    await expectText("Gagal");
    expect(await readStatusesAndStock()).toEqual({ statuses: ["failed"], stock: 5 });
  });

  test("an unreachable gateway leaves the payment unconfirmed until it is resumed", async () => {
    await fillCheckoutForm(await renderApp(buyer.owner, { device: createPayingDevice() }), 2);
    await setGatewayFault(seller.serverKey, "unavailable");
    await press("Bayar Rp170.000");
    await expectText("Pembayaran belum terkonfirmasi");

    await setGatewayFault(seller.serverKey, null);
    await press("Lanjutkan pembayaran");

    await expectText("Pembayaran berhasil");
  });

  test("a lost response keeps one amount after the price is lowered", async () => {
    const app = await renderProxiedApp(buyer.owner);
    await fillCheckoutForm(app, 1);
    await disconnectDuringSave(app, "Bayar Rp85.000", { isCommitted: true });
    await saveProduct(seller.owner, { ...DETERGENT, productId, priceIdr: 20000 });

    await setNetworkOnline(app, true);

    await expectText("Lanjutkan pembayaran");
    await expectText("1 × Rp85.000");
    await expectNoText("Bayar Rp20.000");
    expect(await readStatusesAndStock()).toEqual({ statuses: ["pending"], stock: 5 });
  });

  test("cancelling a purchase that turns out to be paid says so", async () => {
    const { checkoutId, paymentUrl } = await startCheckout(buyer.owner, productId);
    await setGatewayStatus(paymentUrl, "settlement");
    await renderScreen(buyer.owner, "CheckoutDetail", { checkoutId });

    await press("Batalkan");
    await press("Ya, batalkan pembelian");

    await expectText("Pembelian ini sudah dibayar, jadi tidak bisa dibatalkan.");
    await expectText("Pembayaran berhasil");
  });
});

describe("a cart", () => {
  beforeEach(async () => {
    addToCart(2);
    await reloadStore(useCartStore);
  });

  test("survives a restart", async () => {
    await renderScreen(buyer.owner, "Cart");

    await expectText("Rp170.000");
  });

  test("is empty for another user of the phone", async () => {
    await renderScreen(await buyer.addStaff("owner"), "Cart");

    await expectText("Keranjang masih kosong");
  });
});

describe("a buyer", () => {
  test("asks the seller a question before paying", async () => {
    const { device } = await renderScreen(buyer.owner, "ProductDetail", { productId });

    await press("Tanya penjual");

    expect(await waitForCall(device.linking.openUrl)).toContain("phone=6281200000777");
  });

  test("reports a listing", async () => {
    await renderScreen(buyer.owner, "ProductDetail", { productId });

    await press("Menu barang");
    await press("Laporkan barang");
    await press("Memakai nama usaha lain");
    await press("Kirim laporan");

    await expectText("Laporan terkirim. Terima kasih.");
    expect(await readDocument(`listingReports/${productId}_${buyer.id}`)).toMatchObject({
      reason: "impersonation",
    });
  });

  test("hides a seller, whose listings leave the search", async () => {
    await renderScreen(buyer.owner, "Marketplace");
    await fill("Cari perlengkapan laundry", title);
    await press(title);

    await press("Menu barang");
    await press("Sembunyikan penjual");
    await press("Sembunyikan");

    await expectText("Tidak ada yang cocok");
  });

  test("unhides a seller, whose listings return to the search", async () => {
    await hideSeller(buyer.owner, { sellerBusinessId: seller.id, sellerName: "Kenanga Laundry" });
    await renderScreen(buyer.owner, "Marketplace");

    await press("Atur");
    await press("Tampilkan Kenanga Laundry");
    await expectText("Semua penjual tampil");
    await press("Kembali");
    await fill("Cari perlengkapan laundry", title);

    await expectText(title);
  });

  test("adds a received purchase to the stock and the expenses", async () => {
    const itemId = await addStockItem(buyer.owner, { unit: "pcs" });
    await renderScreen(buyer.owner, "CheckoutDetail", {
      checkoutId: await addPaidCheckout(buyer.owner, productId),
    });

    await press("Barang sudah diterima");
    await press(`Catat ${title}`);
    await press("Deterjen");
    await press("Simpan stok dan pengeluaran");

    await expectText("Sudah masuk stok");
    expect((await buyer.read(`stockItems/${itemId}`)).qty).toBe(12);
    expect(await buyer.list("expenses")).toMatchObject([{ amountIdr: 170000, sessionId: null }]);
  });
});
