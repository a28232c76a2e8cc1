const PASTE_LABEL = "Baris dari spreadsheet";

export const scenarios = [
  {
    name: "customers",
    login: "owner",
    async run({ openRoute, press, capture, scrollTo, waitForText, page }) {
      await openRoute("Import");
      await capture("source");
      await press("Pilih berkas");
      await waitForText("Bermasalah");
      await capture("preview");
      await press("Lewati");
      await capture("match");
      await press(/^Tambahkan ke/);
      await scrollTo("Kolom");
      await capture("preview-columns");
      await scrollTo("Tidak akan diimpor");
      await capture("preview-rejected");
      await press("Ubah");
      await capture("columns");
      await press("Tutup");
      await page.route(/\/imports$/, (route) =>
        route.request().postData()?.includes("continueImport") ? route.abort() : route.fallback(),
      );
      await press(/^Impor \d+ pelanggan/);
      await waitForText("Batalkan impor ini");
      await capture("interrupted");
      await page.unrouteAll();
      await press("Lanjutkan");
      await waitForText("Impor selesai");
      await capture("result");
      await openRoute("ReceivableList");
      await press("Kos Anggrek");
      await waitForText("PIUTANG-0002");
      await capture("receivable");
      await press("PIUTANG-0002");
      await waitForText(/^Dari sebelum/);
      await capture("opening-debt");
    },
  },
  {
    name: "services",
    login: "owner",
    async run({ openRoute, press, fill, capture, waitForText, runInApp }) {
      await openRoute("Import", { kind: "services" });
      await press("Tempel baris");
      await capture("paste");
      await fill(PASTE_LABEL, "Layanan;Harga\nKiloan;8.000/kg\nTenda;60.000/pcs\nJok mobil;nego");
      await press("Periksa");
      await waitForText("Bermasalah");
      await capture("services");
      await press("Impor 1 layanan");
      await waitForText("Impor selesai");
      await press("Batalkan impor ini");
      await capture("undo");
      await press("Ya, batalkan impor");
      await waitForText("Impor dibatalkan");
      await capture("undone");
      await press("Kembali");
      await openRoute("Import", { kind: "services" });
      await runInApp(({ device }) =>
        device.documents.setDocument({ fileName: "harga.xls", base64: "" }),
      );
      await press("Pilih berkas");
      await waitForText("Belum bisa dibaca");
      await capture("unsupported");
    },
  },
  {
    name: "members",
    login: "owner",
    async run({ openRoute, press, fill, capture, waitForText }) {
      await openRoute("Import", { kind: "members", communityId: "jaksel" });
      await press("Tempel baris");
      await fill(
        PASTE_LABEL,
        "Iuran 2026\nNama;Okt;Nov;Des\nAdenium Wash;✓;20.000;\nAlamanda;150.000;;",
      );
      await press("Periksa");
      await waitForText("Bermasalah");
      await capture("members");
    },
  },
];
