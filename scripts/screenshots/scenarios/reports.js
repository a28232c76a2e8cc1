const SECTIONS = {
  services: "Layanan terlaris",
  branches: "Perbandingan cabang",
  methods: "Metode pembayaran",
  staff: "Kinerja karyawan",
};

export const scenarios = [
  {
    name: "periods",
    login: "owner",
    async run({ openRoute, press, capture, scrollTo }) {
      await openRoute("Reports");
      await capture("current-month");
      await press("Harian");
      await press("Sebelumnya");
      await capture("day");
      await press("Tahunan");
      await capture("year");
      await press("Bulanan");
      await press("Sebelumnya");
      await capture("month");
      for (const [name, title] of Object.entries(SECTIONS)) {
        await scrollTo(title);
        await capture(name);
      }
      await press("Perlu dicek");
      await capture("exceptions");
    },
  },
  {
    name: "export",
    login: "owner",
    async run({ page, openRoute, press, capture, waitForText, setOnline }) {
      await openRoute("Reports");
      await press("Ekspor");
      await capture("export");
      // An unanswered page request holds the export in progress.
      await page.route(/Listen\/channel/, () => {});
      await press("Data pesanan");
      await waitForText(/dari \d+ baris/);
      await capture("export-progress");
      await press("Batalkan ekspor");
      await setOnline(false);
      await capture("export-offline");
    },
  },
  {
    name: "states",
    login: "organizer",
    async run({ openRoute, press, capture, waitForText, pauseFirestore, setOnline }) {
      await openRoute("Reports");
      await capture("empty");
      await press("Ekspor");
      await press("Data pesanan");
      await waitForText("Belum ada data untuk diekspor.");
      await capture("export-empty");
      await press("Tutup");
      await press("Perlu dicek");
      await capture("exceptions-empty");
      await press("Kembali");
      await pauseFirestore();
      await press("Tahunan");
      await capture("loading", { isLoading: true });
      await setOnline(false);
      await capture("error");
    },
  },
];
