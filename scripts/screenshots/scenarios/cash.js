import { getBusinessDate } from "../../../domain/businessDate.js";
import { DAY_MS } from "../../../domain/duration.js";

export const scenarios = [
  {
    name: "cashier",
    login: "cashier",
    async run({ pressTab, press, fill, capture, waitForText, setOnline }) {
      await pressTab("Kasir");
      await capture("session");
      await press("Kas keluar");
      await fill("Nominal", "125000000");
      await press("Setor ke pemilik");
      await press("Catat kas keluar");
      await waitForText("Uang di laci hanya");
      await capture("movement-rejected");
      await setOnline(false);
      await capture("movement-offline");
    },
  },
  {
    name: "closing",
    login: "cashier-bekasi",
    async run({ pressTab, press, fill, capture, scrollTo, waitForText }) {
      await pressTab("Kasir");
      await capture("no-session");
      await press("Buka kasir");
      await capture("open-remainder");
      await press("Uang terpisah");
      await press("100.000");
      await capture("open");
      await press("Buka kasir");
      await waitForText("Belum ada transaksi");
      await capture("session-empty");
      await press("Kas masuk");
      await fill("Nominal", "19500");
      await press("Uang kembalian");
      await press("Catat kas masuk");
      await waitForText("Kas masuk tercatat");
      await press("Tutup kasir");
      await press("Hitung per pecahan");
      await fill("Kertas Rp50.000", "2");
      await fill("Kertas Rp5.000", "3");
      await fill("Kertas Rp2.000", "2");
      await capture("denominations");
      await press("Selesai menghitung");
      await capture("close");
      await press("Setor ke pemilik");
      await press("Sisakan modal");
      await scrollTo("Disetor ke pemilik");
      await capture("close-drop");
      await press("Tutup, selisih −Rp500");
      await waitForText("Kasir ditutup");
      await capture("closed");
    },
  },
  {
    name: "owner",
    login: "owner",
    async run({ openRoute, press, capture }) {
      await openRoute("CashSession");
      await capture("overview");
      await press("Sari Wulandari");
      await capture("detail-open");
      await openRoute("CashSessionHistory");
      await capture("history");
      await press("Sebelumnya");
      await press("Kas sesuai");
      await capture("detail-closed");
    },
  },
  {
    name: "correction",
    login: "owner",
    async run({ openRoute, press, fill, capture, scrollTo }) {
      await openRoute("CashSession");
      await scrollTo("Ditinggal di laci");
      await capture("overview-remainder");
      const yesterday = getBusinessDate(Date.now() - DAY_MS, "WIB");
      await openRoute("CashSessionDetail", { sessionId: `tebet-${yesterday}` });
      await scrollTo("Hasil hitung dikoreksi");
      await capture("net-variance");
      await press("Koreksi hasil hitung");
      await fill("Jumlah yang benar", "585000");
      await capture("count-correction");
    },
  },
  {
    name: "other-branch",
    login: "owner",
    async run({ openRoute, press, fill, capture, waitForText }) {
      await openRoute("CashSession");
      await waitForText("Dibayar tunai");
      await press("Buka kasir");
      await press("100.000");
      await capture("open-together");
      await press("Buka kasir");
      await waitForText("Kasir saya");
      await capture("owner-session");
      await openRoute("ExpenseForm", { branchId: "depok" });
      await fill("Nominal", "5000");
      await press("Gas");
      await press("Laci kasir");
      await press("Simpan pengeluaran");
      await fill("Hasil hitung", "100000");
      await capture("prompt-close");
      await press("Tutup kasir");
      await waitForText("Buka kasir dulu");
      await capture("prompt-open");
    },
  },
  {
    name: "left-open",
    login: "cashier",
    async run({ page, pressTab, press, capture }) {
      await pressTab("Menu");
      await page.clock.setSystemTime(Date.now() + DAY_MS);
      await pressTab("Kasir");
      await capture("left-open");
      await press("Riwayat");
      await capture("history-left-open");
    },
  },
  {
    name: "states",
    login: "organizer",
    async run({ openRoute, press, capture, pauseFirestore, setOnline }) {
      await openRoute("CashSession");
      await capture("overview-empty");
      await press("Riwayat");
      await capture("history-empty");
      await pauseFirestore();
      await press("Sebelumnya");
      await capture("history-loading", { isLoading: true });
      await setOnline(false);
      await capture("history-error");
    },
  },
];
