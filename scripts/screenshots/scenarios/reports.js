const SECTIONS = {
  services: "Layanan terlaris",
  branches: "Perbandingan cabang",
  methods: "Metode pembayaran",
  staff: "Kinerja karyawan",
};

const SPLIT_PARTS = [
  { range: { firstDate: "2025-01-01", lastDate: "2025-06-30" }, hasCustomers: false },
  { range: { firstDate: "2025-07-01", lastDate: "2025-12-31" }, hasCustomers: false },
  { range: null, hasCustomers: true },
];

/** The demo is too small to split, so this answers the plan. Resolves to the second file's request. */
function interceptSplitExport(page) {
  return new Promise((resolve) => {
    page.route(/\/reports$/, (route) => {
      const { operation, input } = route.request().postDataJSON().data;
      if (operation === "planWorkbook") {
        return route.fulfill({ json: { result: { parts: SPLIT_PARTS } } });
      }
      const isSecondFile = input.part.range?.firstDate === SPLIT_PARTS[1].range.firstDate;
      return isSecondFile ? resolve(route) : route.continue();
    });
  });
}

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
    name: "workbook",
    login: "owner",
    async run({ page, openRoute, press, capture, waitForText }) {
      await openRoute("Reports");
      await press("Ekspor");
      await press("Pembukuan");
      await capture("workbook-range");
      await press("Buat berkas Excel");
      await waitForText("Berkas siap dibagikan");
      await capture("workbook-ready");
      await press("Pilih tanggal lain");
      const [route] = await Promise.all([interceptSplitExport(page), press("Buat berkas Excel")]);
      await capture("workbook-progress", { isLoading: true });
      await route.abort();
      await waitForText("Ekspor terhenti");
      await capture("workbook-error");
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
