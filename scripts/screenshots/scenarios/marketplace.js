const OUTDATED_CART = [
  { productId: "deleted", title: "Pemutih pakaian 1 liter", qty: 1 },
  { productId: "fragrance", title: "Parfum laundry Sakura 1 liter", qty: 8 },
];

async function addToCart({ openRoute, press }, productId) {
  await openRoute("ProductDetail", { productId });
  await press("Masukkan keranjang");
  await press("Kembali");
}

export const scenarios = [
  {
    name: "browse",
    login: "owner",
    async run({ openRoute, press, fill, capture, waitForText, pauseFirestore, setOnline }) {
      await openRoute("Marketplace");
      await waitForText("Penjualan perlu ditangani");
      await capture("grid");
      await fill("Cari perlengkapan laundry", "zzz");
      await waitForText("Tidak ada yang cocok");
      await capture("no-match");
      await fill("Cari perlengkapan laundry", "p");
      await waitForText("Parfum laundry Sakura");
      await capture("search");
      await press("Hanger plastik dewasa, isi 50");
      await capture("own-product");
      await press("Kembali");
      await press("Keranjang, 0 barang");
      await capture("cart-empty");
      await press("Kembali");
      await press("Kembali");
      await pauseFirestore();
      await openRoute("CheckoutList", { party: "buyer" });
      await capture("loading", { isLoading: true });
      await setOnline(false);
      await capture("error");
    },
  },
  {
    name: "buy",
    login: "owner",
    async run(preview) {
      const { openRoute, press, fill, capture, waitForText } = preview;
      await openRoute("Marketplace");
      await press("Deterjen cair rendah busa 5 liter");
      await capture("product");
      await press("Masukkan keranjang");
      await press("Tambah Deterjen cair rendah busa 5 liter");
      await capture("product-in-cart");
      await press("Kembali");
      await addToCart(preview, "fragrance");
      await addToCart(preview, "washer");
      await press("Keranjang, 3 barang");
      await capture("cart");
      await press("Lanjut bayar ke Kenanga Laundry");
      await capture("checkout");
      await fill("Nomor HP penerima", "0812");
      await press("Bayar Rp212.000");
      await capture("checkout-invalid");
      await fill("Nomor HP penerima", "0812 0000 0901");
      await press("Bayar Rp212.000");
      await waitForText("Pembayaran belum terkonfirmasi");
      await capture("purchase-pending");
      await press("Batalkan");
      await capture("purchase-cancel");
    },
  },
  {
    name: "outdated-cart",
    async run({ page, signIn, openRoute, capture }) {
      const state = { linesByUserId: { owner: OUTDATED_CART } };
      await page.evaluate(
        (json) => localStorage.setItem("carts", json),
        JSON.stringify({ state, version: 1 }),
      );
      await page.reload();
      await signIn("owner");
      await openRoute("Cart");
      await capture("cart-outdated");
    },
  },
  {
    name: "history",
    login: "owner",
    async run({ openRoute, press, capture }) {
      for (const party of ["buyer", "seller"]) {
        await openRoute("CheckoutList", { party });
        await capture(`list-${party}`);
        await press("Kembali");
      }
      const checkoutIds = [
        "purchase-paid",
        "purchase-failed",
        "purchase-expired",
        "sale-paid",
        "sale-flagged",
      ];
      for (const checkoutId of checkoutIds) {
        await openRoute("CheckoutDetail", { checkoutId });
        await capture(checkoutId);
        await press("Kembali");
      }
    },
  },
  {
    name: "fulfillment",
    login: "owner",
    async run({ openRoute, press, fill, capture, waitForText }) {
      await openRoute("CheckoutDetail", { checkoutId: "sale-paid" });
      await press("Tandai dikirim");
      await fill("Kurir", "JNE");
      await fill("Nomor resi", "JT0000519204");
      await capture("shipment-form");
      await press("Simpan pengiriman");
      await waitForText("Barang dalam perjalanan");
      await capture("sale-shipped");
      await press("Kembali");
      await openRoute("CheckoutDetail", { checkoutId: "purchase-paid" });
      await press("Barang sudah diterima");
      await waitForText("Barang sudah sampai");
      await capture("purchase-received");
      await press("Catat Deterjen cair rendah busa 5 liter");
      await capture("purchase-stock");
    },
  },
  {
    name: "moderation",
    login: "member",
    async run({ openRoute, press, capture, waitForText }) {
      await openRoute("ProductDetail", { productId: "basket" });
      await capture("product-seller");
      await press("Menu barang");
      await press("Laporkan barang");
      await capture("report");
      await press("Tutup");
      await press("Menu barang");
      await press("Sembunyikan penjual");
      await press("Sembunyikan");
      await waitForText("Melati Laundry disembunyikan");
      await openRoute("HiddenSellerList");
      await capture("hidden-sellers");
    },
  },
  {
    name: "sell",
    login: "owner",
    async run({ openRoute, press, fill, capture, waitForText }) {
      await openRoute("ListingList");
      await capture("listings");
      await press("Keranjang cucian 45 liter");
      await capture("listing-form");
      await press("Hapus barang");
      await capture("listing-delete");
      await press("Batal");
      await press("Kembali");
      await press("Jual barang");
      await press("Simpan barang");
      await capture("listing-invalid");
      await openRoute("Gateway");
      await fill("Server Key", "Mid-server-unknown");
      await press("Perbarui akun");
      await waitForText("Server Key tidak dikenali");
      await capture("gateway-rejected");
    },
  },
  {
    name: "new-seller",
    login: "organizer",
    async run({ openRoute, press, capture }) {
      await openRoute("CheckoutList", { party: "seller" });
      await capture("sales-empty");
      await press("Jual barang");
      await capture("listings-empty");
      await press("Hubungkan Midtrans");
      await capture("gateway");
    },
  },
];
