import { getBusinessMonth, shiftPeriod } from "../../../domain/businessDate.js";

const currentMonth = getBusinessMonth(new Date(), "WIB");
const lastMonth = shiftPeriod(currentMonth, -1);

export const scenarios = [
  {
    name: "payslips",
    login: "owner",
    async run({ openRoute, press, capture, waitForText }) {
      await openRoute("PayslipList");
      await press("Sebelumnya");
      await waitForText("Joko Susilo");
      await capture("list");
      await press("Beri kasbon");
      await capture("advance");
      await press("Tutup");
      await openRoute("PayslipDraft", { staffId: "operator", month: lastMonth });
      await waitForText("Jumlah upah");
      await capture("draft");
      await press("Ubah periode");
      await capture("range");
      await press("Tutup");
      await press("Tambah bonus atau potongan");
      await capture("adjustment");
      await press("Tutup");
      await press("Bayar dan catat pengeluaran");
      await capture("payment");
    },
  },
  {
    name: "details",
    login: "owner",
    async run({ page, openRoute, press, capture, waitForText }) {
      await openRoute("PayslipDraft", { staffId: "operator", month: currentMonth });
      await waitForText("Jumlah upah");
      await capture("missed-clock-out");
      await openRoute("PayslipDetail", { payslipId: "payslip-driver" });
      await capture("paid");
      await press("Menu slip gaji");
      await capture("menu");
      await press("Batalkan slip");
      await capture("void");
      await press("Tutup");
      await openRoute("WageRates");
      await capture("rates");
      await press("Setrika");
      await capture("piece-rate");
      await press("Tutup");
      await press("Agus Setiawan");
      await capture("base");
      await press("Tutup");
      await openRoute("WorkLog", { staffId: "operator", month: lastMonth });
      await waitForText("Total sebulan");
      await capture("work");
      await page
        .getByText(/^Cuci · /)
        .first()
        .click();
      await capture("work-orders");
      await press(/^Alihkan /);
      await capture("reassign");
    },
  },
  {
    name: "empty",
    login: "organizer",
    async run({ openRoute, press, capture }) {
      await openRoute("PayslipList");
      await capture("list-empty");
      await press("Hasil kerja");
      await capture("work-empty");
    },
  },
  {
    name: "own",
    login: "driver",
    async run({ openRoute, capture, waitForText }) {
      await openRoute("OwnWages");
      await waitForText("Pendapatan sejauh ini");
      await capture("earnings");
    },
  },
];
