const ORDERS_URL_PATTERN = /\/orders$/;
const READ_URL_PATTERN = /documents:batchGet/;

export const scenarios = [
  {
    name: "pending",
    login: "cashier",
    async run({ page, openRoute, press, pressTab, fill, capture, waitForText }) {
      await page.route(ORDERS_URL_PATTERN, (route) => route.abort());
      await page.route(READ_URL_PATTERN, (route) => route.abort());
      await openRoute("NewOrder", { customerId: "rina" });
      await fill("Jumlah Kiloan", "3,5");
      await press("Lanjut bayar");
      await press("50.000");
      await press("Terima dan simpan");
      await waitForText("Server belum menjawab");
      await capture("unconfirmed");
      await press("Periksa nanti");

      await openRoute("CustomerBalance", { customerId: "budi" });
      await press(/^Terima bayar Rp/);
      await press("Catat pembayaran");
      await press("Periksa nanti");
      await press("Kembali");
      await capture("dashboard");

      await page.unroute(READ_URL_PATTERN);
      await page.unroute(ORDERS_URL_PATTERN);
      await pressTab("Kasir");
      await press("Tutup kasir");
      await waitForText("Belum tersimpan");
      await capture("closing");
      await press(/^Rina Wulandari · Kiloan/);
      await capture("unsent");
      await press("Simpan sekarang");
      await waitForText("Isian ini sudah tercatat");
      await capture("stored");
    },
  },
];
