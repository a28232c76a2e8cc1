import { screen, waitFor } from "@testing-library/react-native";
import { deleteProduct } from "../../../data/marketplace/products.js";
import { expectText, fill, press, renderApp } from "../../support/app.js";
import { createTestBusiness } from "../../support/business.js";
import { createId } from "../../support/clients.js";
import { readDocument } from "../../support/database.js";
import {
  addPaidCheckout,
  addProduct,
  createSeller,
  startCheckout,
} from "../../support/marketplace.js";
import { waitForSubscription } from "../../support/offlineCache.js";
import { setGatewayFault, submitPaymentPage } from "../../support/paymentGateway.js";
import { renderScreen } from "../../support/renderScreen.js";

let buyer;

beforeEach(async () => {
  buyer = await createTestBusiness();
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
  let seller;
  let title;
  // Rp85.000, with stock 5.
  let productId;

  beforeAll(async () => {
    seller = await createSeller();
  });

  beforeEach(async () => {
    title = `Sabun ${createId()}`;
    productId = await addProduct(seller, { title });
  });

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
    await addPaidCheckout(buyer.owner, productId);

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

    await addPaidCheckout(buyer.owner, await addProduct(newSeller));

    await expectText("Penjualan lunas, siap dikirim");
  });

  test("is shipped from the marketplace's badge", async () => {
    const newSeller = await createSeller();
    await addPaidCheckout(buyer.owner, await addProduct(newSeller));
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
