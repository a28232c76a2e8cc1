export const scenarios = [
  {
    name: "review",
    login: "owner",
    async run({ openRoute, press, capture, scrollTo }) {
      await capture("dashboard");
      await openRoute("AuditEventList");
      await capture("unreviewed");
      await scrollTo("Modal awal kurang");
      await capture("events");
      await press("Modal awal kurang");
      await capture("event");
      await press("Tutup");
      await press("Filter");
      await capture("filter");
      await press("Selisih uang");
      await press("Tampilkan");
      await press("Semua");
      await capture("history");
    },
  },
  {
    name: "drops",
    login: "owner",
    async run({ openRoute, press, fill, capture, waitForText }) {
      await openRoute("AuditEventList");
      await press("Setoran belum diterima");
      await capture("drop-pending");
      await press("Jumlahnya beda");
      await fill("Jumlah diterima", "100000");
      await capture("drop-amount");
      await press("Simpan jumlah diterima");
      await waitForText("Ubah jumlah diterima");
      await capture("drop-confirmed");
      await openRoute("CashSessionHistory");
      await press("Setoran");
      await capture("drop-history");
    },
  },
];
