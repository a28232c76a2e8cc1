export const scenarios = [
  {
    name: "record",
    login: "owner",
    async run({ openRoute, press, fill, capture, waitForText }) {
      await openRoute("ExpenseList");
      await capture("list");
      await press("Catat pengeluaran");
      await press("Simpan pengeluaran");
      await capture("form-invalid");
      await fill("Nominal", "185000");
      await press("Perawatan");
      await fill("Catatan", "Ganti selang mesin cuci");
      await press("Tambah foto");
      await press("Pilih dari galeri");
      await capture("form");
      await press("Simpan pengeluaran");
      await waitForText("Pengeluaran tersimpan");
      await press("Ganti selang mesin cuci");
      await capture("detail");
      await press("Menu pengeluaran");
      await press("Batalkan pengeluaran");
      await fill("Alasan", "Tercatat dua kali");
      await capture("void");
      await press("Batalkan pengeluaran");
      await waitForText("Dibatalkan oleh");
      await capture("detail-voided");
      await press("Kembali");
      await press("Harian");
      await capture("list-day");
      await press("Kategori sendiri");
      await press("Iklan");
      await capture("category");
    },
  },
  {
    name: "states",
    login: "organizer",
    async run({ openRoute, press, capture, pauseFirestore, setOnline }) {
      await openRoute("ExpenseList");
      await capture("empty");
      await pauseFirestore();
      await press("Sebelumnya");
      await capture("loading", { isLoading: true });
      await setOnline(false);
      await capture("error");
    },
  },
];
