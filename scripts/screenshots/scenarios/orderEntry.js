const LONG_NAME = "Raden Ayu Sekar Kinasih Prawirodiningrat";
const COMMIT_URL_PATTERN = /documents:commit/;

/** Aborts each Firestore commit whose request contains `text`, until the route is removed. */
function abortCommits(page, text = "") {
  return page.route(COMMIT_URL_PATTERN, (route) =>
    route.request().postData().includes(text) ? route.abort() : route.continue(),
  );
}

export const scenarios = [
  {
    name: "form",
    login: "cashier",
    async run({ press, fill, capture, setOnline, waitForText, scrollTo }) {
      await press("Pesanan baru");
      await waitForText("Pelanggan terakhir");
      await capture("customers");
      await fill("Cari nama atau nomor HP", "rina");
      await press("Rina Wulandari");
      await fill("Jumlah Kiloan", "3,5");
      await fill("Jumlah potong", "14");
      await capture("form");
      await press("Lanjut bayar");
      await press("QRIS");
      await capture("payment-qris");
      await press("Bagi metode");
      await fill("QRIS", "10000");
      await fill("Tunai", "20000");
      await capture("payment-split");
      await press("Bayar nanti");
      await capture("payment-typed-amount");
      await press("Tutup");
      await press("Tutup");
      await press("Semua layanan");
      await capture("services");
      await fill("Cari layanan", "gor");
      await press("Gorden");
      await fill("Jumlah Kiloan", "2");
      await fill("Jumlah Gorden", "1,238");
      await press("Lanjut bayar");
      await setOnline(false);
      await scrollTo("Jumlah Kiloan");
      await capture("form-invalid-offline");
      await setOnline(true);
      await press("Hapus Gorden");
      await fill("Jumlah Kiloan", "35");
      await press("Lanjut bayar");
      await capture("weight-confirmation");
      await press("Batal");
      await press("Kembali");
      await capture("discard");
    },
  },
  {
    name: "options",
    login: "owner",
    async run({ openRoute, press, fill, capture, scrollTo }) {
      await openRoute("NewOrder", { customerId: "rina" });
      await fill("Jumlah Kiloan", "3,5");
      await press(/^Siap \w{3},/);
      await capture("due-date");
      await press("Pakai waktu ini");
      await press("Diskon dan poin");
      await fill("Diskon", "2000");
      await capture("deductions");
      await press("Pakai potongan");
      await scrollTo("Subtotal");
      await capture("form-owner");
      await press("Ganti pelanggan");
      await capture("change-customer");
    },
  },
  {
    name: "lifecycle",
    login: "cashier-depok",
    async run({ page, press, pressTab, fill, capture, waitForText, scrollTo }) {
      await press("Pesanan baru");
      await fill("Cari nama atau nomor HP", LONG_NAME);
      await waitForText("Tidak ada yang cocok");
      await capture("customers-no-match");
      await press("Pelanggan baru");
      await press("Simpan pelanggan");
      await waitForText("Ketuk layanan");
      await capture("form-blank");
      await press("Cuci lipat");
      await fill("Jumlah Cuci lipat", "4,9");
      await fill("Jumlah potong", "14");
      await press("Sakura");
      await press("Catatan");
      await fill("Catatan pesanan", "Kemeja putih dipisah");
      await press("Simpan catatan");
      await press("Foto kondisi");
      await press("Tambah foto");
      await capture("camera");
      await press("Ambil foto");
      await press("Lihat foto 1");
      await capture("photo-viewer");
      await press("Tutup");
      await capture("photos");
      await press("Selesai");
      await press("Lanjut bayar");
      await press("50.000");
      await capture("payment");
      await fill("Uang diterima", "10000");
      await abortCommits(page, "thumbnails");
      await press("Terima dan simpan");
      await waitForText("Foto belum tersimpan");
      await capture("saved-photo-failed");
      await page.unroute(COMMIT_URL_PATTERN);
      await press("Coba lagi");
      await page.getByText("Menyimpan foto").last().waitFor({ state: "hidden" });
      await capture("saved");
      await press("Selesai");
      await pressTab("Pesanan");
      await fill("Nama, nomor HP, atau kode", "sekar");
      await press(LONG_NAME);
      await press("Langsung siap");
      await press("Tandai siap");
      await fill("Rak", "B3");
      await capture("ready-prompt");
      await press("Simpan tanpa mengabari");
      await press("Serahkan");
      await press("50.000");
      await capture("handover-payment");
      await abortCommits(page, "delivered");
      await press("Terima dan serahkan");
      await waitForText("Pembayaran tercatat");
      await capture("handover-unconfirmed");
      await page.unroute(COMMIT_URL_PATTERN);
      await press("Selesai");
      await press("Serahkan");
      await waitForText("Diserahkan · Dimas");
      await scrollTo(LONG_NAME);
      await capture("handed-over");
    },
  },
  {
    name: "rounding",
    login: "member",
    async run({ openRoute, press, fill, capture, waitForText }) {
      await openRoute("PricingSettings");
      await press("Rp500");
      await press("Simpan pengaturan");
      await waitForText("Pengaturan tersimpan");
      await openRoute("NewOrder");
      await fill("Cari nama atau nomor HP", "Wulan");
      await press("Pelanggan baru");
      await press("Simpan pelanggan");
      await press("Kiloan");
      await fill("Jumlah Kiloan", "3,27");
      await capture("form-rounding");
      await press("Lanjut bayar");
      await press("Bayar nanti");
      await waitForText("Pesanan tersimpan");
      await capture("saved-rounding");
    },
  },
  {
    name: "no-services",
    login: "organizer",
    async run({ press, capture, waitForText }) {
      await press("Pesanan baru");
      await waitForText("Belum ada layanan");
      await capture("no-services");
    },
  },
];
