import { screen, waitFor } from "@testing-library/react-native";
import { hideSeller } from "../../../data/marketplace/hiddenSellers.js";
import { deleteProduct, saveProduct } from "../../../data/marketplace/products.js";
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
import { addProduct, createSeller, DETERGENT, startCheckout } from "../../support/marketplace.js";
import { waitForSubscription } from "../../support/offlineCache.js";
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

/** Returns the id of the buyer's paid checkout of 2 units. */
async function addPaidCheckout(paidProductId = productId) {
  const { checkoutId, paymentUrl } = await startCheckout(buyer.owner, paidProductId);
  await submitPaymentPage(paymentUrl);
  return checkoutId;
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
    await renderScreen(buyer.owner, "CheckoutDetail", { checkoutId: await addPaidCheckout() });

    await press("Barang sudah diterima");
    await press(`Catat ${title}`);
    await press("Deterjen");
    await press("Simpan stok dan pengeluaran");

    await expectText("Sudah masuk stok");
    expect((await buyer.read(`stockItems/${itemId}`)).qty).toBe(12);
    expect(await buyer.list("expenses")).toMatchObject([{ amountIdr: 170000, sessionId: null }]);
  });
});

describe("the gateway connection", () => {
  async function submitConnection() {
    await fill("Server Key", ` SB-Mid-server-${createId()} `);
    await fill("Nomor WhatsApp penjual", "0812 0000 0777");
    await press("Hubungkan Midtrans");
  }

  test("a new seller connects Midtrans, and can then add a listing", async () => {
    await renderScreen(buyer.owner, "ListingList");
    await press("Hubungkan Midtrans");
    await press("Sandbox");

    await submitConnection();

    await expectText("Jual barang");
  });

  test("the wrong mode is rejected with the name of the right one", async () => {
    await renderScreen(buyer.owner, "Gateway");

    await submitConnection();

    await expectText("Pasar ini hanya menerima akun Midtrans mode Sandbox.");
  });

  test("the marketplace asks a seller whose key was revoked for a new one", async () => {
    const newSeller = await createSeller();
    await setGatewayFault(newSeller.serverKey, "revoked");
    await startCheckout(buyer.owner, await addProduct(newSeller));
    await renderScreen(newSeller.owner, "Marketplace");

    await press("Masukkan Server Key baru");

    await expectText("Kunci ditolak");
  });
});

describe("a listing", () => {
  let newSeller;

  beforeEach(async () => {
    newSeller = await createTestBusiness({ gateway: "midtrans" });
  });

  test("is added", async () => {
    await renderScreen(newSeller.owner, "ListingList");

    await press("Jual barang");
    await fill("Nama barang", "Hanger");
    await fill("Harga, termasuk ongkir", "1500");
    await fill("Stok", "1.200");
    await press("Simpan barang");

    await expectText("Stok 1.200");
  });

  test("is edited", async () => {
    await addProduct(newSeller);
    await renderScreen(newSeller.owner, "ListingList");

    await press("Sisa 5");
    await fill("Stok", "4");
    await press("Simpan barang");

    await expectText("Sisa 4");
  });

  test("is deleted", async () => {
    await addProduct(newSeller);
    await renderScreen(newSeller.owner, "ListingList");

    await press("Sisa 5");
    await press("Hapus barang");
    await expectText("Hapus dari Pasar?");
    await press("Hapus barang");

    await expectText("Belum ada jualan");
  });
});

describe("a sale", () => {
  /** Returns the id of a checkout that was paid after its listing was deleted. */
  async function addFlaggedSale() {
    const { checkoutId, paymentUrl } = await startCheckout(buyer.owner, productId);
    await deleteProduct(seller.owner, productId);
    await submitPaymentPage(paymentUrl);
    return checkoutId;
  }

  test("during an edit is reported before the listing saves", async () => {
    await renderScreen(seller.owner, "ListingForm", { productId });
    await fill("Harga, termasuk ongkir", "90000");
    await addPaidCheckout();

    await press("Simpan barang");
    await expectText(/^Stok berubah dari 5 menjadi 3/);
    await press("Simpan barang");

    await expectText("Barang tersimpan");
    expect(await readDocument(`products/${productId}`)).toMatchObject({
      priceIdr: 90000,
      stock: 3,
    });
  });

  test("notifies its seller once it is paid", async () => {
    const newSeller = await createSeller();
    await renderApp(newSeller.owner);
    await waitForSubscription("unshippedSales");

    await addPaidCheckout(await addProduct(newSeller));

    await expectText("Penjualan lunas, siap dikirim");
  });

  test("is shipped from the marketplace's badge", async () => {
    const newSeller = await createSeller();
    await addPaidCheckout(await addProduct(newSeller));
    await renderScreen(newSeller.owner, "Marketplace");
    await waitFor(() =>
      expect(screen.getByLabelText("Penjualan")).toHaveAccessibilityValue({
        text: "Perlu dikirim",
      }),
    );

    await press("Kirim");
    await press(/^Melati Laundry · \d/);
    await press("Tandai dikirim");
    await fill("Nomor resi", "JT123");
    await press("Simpan pengiriman");

    await expectText("Barang dalam perjalanan");
    await expectText("JT123");
  });

  test("that is flagged leads its seller to the buyer's contact", async () => {
    await addFlaggedSale();
    await renderScreen(seller.owner, "Marketplace", {}, { language: "en" });

    await press("Review");
    await press(title);

    await expectText(/0812-0000-0142\sJl. Tebet Raya No. 45/);
  });

  test("that is flagged is marked as handled", async () => {
    const checkoutId = await addFlaggedSale();
    await renderScreen(seller.owner, "CheckoutDetail", { checkoutId }, { language: "en" });

    await press("Mark as handled");

    await expectText("The seller has marked this as handled.");
  });
});
