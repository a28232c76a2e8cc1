import { selectCommunity } from "../selectCommunity.js";

function pressCell({ page }, label) {
  return page.getByLabel(label).filter({ visible: true }).last().click();
}

export const scenarios = [
  {
    name: "manager",
    login: "owner",
    async run({ pressTab, press, scrollTo, capture, setOnline }) {
      await pressTab("Komunitas");
      await capture("manager-home");
      await press("Komunitas saya");
      await capture("switcher");
      await press("Tutup");
      await press("3 bukti");
      await capture("proof-queue");
      await press("Periksa bukti Kenanga Laundry");
      await capture("proof-review");
      await press("Tolak");
      await capture("proof-reject");
      await press("Tutup");
      await press("Kembali");
      await press("Kembali");
      await scrollTo("Ingatkan semua");
      await capture("manager-home-arrears");
      await press("Ingatkan semua");
      await capture("reminders");
      await press("Pesan pengingat");
      await capture("reminder-template");
      await press("Kembali");
      await setOnline(false);
      await capture("reminders-offline");
    },
  },
  {
    name: "settings",
    login: "owner",
    async run({ openRoute, press, capture }) {
      await openRoute("CommunitySettings");
      await capture("settings");
      await press("Profil dan rekening");
      await capture("edit");
      await press("Kembali");
      await press("Kode gabung");
      await capture("invite");
      await press("Ganti kode");
      await capture("invite-replace");
      await press("Batal");
      await press("Kembali");
      await press("Serahkan peran ketua");
      await capture("handover-picker");
      await press("Akasia Laundry");
      await capture("handover");
    },
  },
  {
    name: "members",
    login: "owner",
    async run({ openRoute, press, fill, waitForText, capture }) {
      await openRoute("CommunityMemberList");
      await capture("members");
      await press("Tambah anggota");
      await capture("member-add");
      await press("Tutup");
      await press("Menunggu");
      await capture("applicants");
      await fill("Nama, no. anggota, atau HP", "zzz");
      await waitForText("Tidak ada yang cocok");
      await capture("members-no-match");
      await openRoute("CommunityMember", { memberId: "cemara" });
      await capture("member-arrears");
      await press("Bukti");
      await press("Ditolak");
      await capture("proof-rejected");
      await openRoute("CommunityMember", { memberId: "dahlia" });
      await capture("member-without-app");
      await press("Kode pribadi");
      await capture("personal-code-missing");
      await press("Buat kode baru");
      await waitForText("Bagikan undangan");
      await capture("personal-code");
      await openRoute("CommunityMember", { memberId: "anggrek" });
      await press("Pembayaran");
      await capture("member-credit");
      await press("Kelola anggota");
      await capture("member-menu");
      await press("Kembalikan saldo");
      await capture("refund");
      await press("Tutup");
      await press("Kelola anggota");
      await press("Keluarkan anggota");
      await capture("member-remove");
    },
  },
  {
    name: "matrix",
    login: "owner",
    async run(preview) {
      const { openRoute, press, fill, waitForText, capture } = preview;
      await openRoute("CommunityMatrix");
      await capture("matrix");
      await pressCell(preview, /^Amanah Kiloan, /);
      await capture("bill-unpaid");
      await press("Tutup");
      await pressCell(preview, /^Akasia Laundry, /);
      await capture("bill-paid");
      await press("Batalkan tagihan");
      await capture("bill-void");
      await press("Tutup");
      await press("Tutup");
      await fill("Nama, no. anggota, atau HP", "zzz");
      await waitForText("Tidak ada yang cocok");
      await capture("matrix-no-match");
      await openRoute("CommunityPaymentForm", { memberId: "cemara" });
      await fill("Uang diterima", "120000");
      await capture("payment-form");
      await openRoute("CommunityReceipt", { paymentId: "receipt-2", isNew: true });
      await capture("receipt");
      await press("Batalkan pembayaran");
      await capture("payment-void");
    },
  },
  {
    name: "billing",
    login: "owner",
    async run({ openRoute, press, fill, capture }) {
      await openRoute("CommunityBilling");
      await capture("billing");
      await press("Kaus seragam");
      await capture("billing-run");
      await press("Batalkan semua tagihan");
      await capture("billing-run-void");
      await press("Tutup");
      await openRoute("CommunityDuesPlan");
      await capture("plan-edit");
      await press("Jeda iuran");
      await capture("plan-pause");
      await press("Tutup");
      await press("Hentikan iuran");
      await capture("plan-end");
      await press("Batal");
      await openRoute("CommunityBillForm");
      await fill("Nama tagihan", "Bakti sosial");
      await fill("Nominal per anggota", "25000");
      await capture("one-off");
      await press("Anggota tertentu");
      await press("Akasia Laundry");
      await press("Amanah Kiloan");
      await capture("one-off-recipients");
      await press("Pilih 2 anggota");
      await press("Periksa total");
      await capture("one-off-confirm");
    },
  },
  {
    name: "cash-book",
    login: "owner",
    async run({ openRoute, press, scrollTo, capture }) {
      await openRoute("CommunityCashBook");
      await capture("cash-book");
      await press("Laporan");
      await capture("recap");
      await press("Tutup");
      await press("Kuitansi");
      await capture("payments");
      await press("Kembali");
      await scrollTo("Cetak spanduk");
      await capture("cash-entries");
      await press("Cetak spanduk");
      await capture("cash-entry");
      await press("Tutup");
      for (let monthCount = 0; monthCount < 3; monthCount += 1) await press("Sebelumnya");
      await capture("cash-book-correction");
      await press("Transaksi iuran dibatalkan");
      await capture("cash-correction");
      await press("Lihat kuitansi");
      await capture("receipt-voided");
      await press("Kembali");
      await press("Catat kas");
      await press("Simpan catatan");
      await capture("cash-entry-form-invalid");
    },
  },
  {
    name: "own-bills",
    login: "member",
    async run(preview) {
      const { openRoute, press, capture } = preview;
      await selectCommunity(preview);
      await capture("member-home");
      await press("Lihat");
      await capture("own-proof");
      await press("Kembali");
      await press("Kaus seragam");
      await capture("own-bill");
      await press("Bayar dan kirim bukti");
      await capture("proof-form");
      await openRoute("CommunityMember", { memberId: "kenanga" });
      await capture("own-history");
      await openRoute("CommunityDirectory");
      await capture("directory");
      await openRoute("CommunityMatrix");
      await capture("restricted");
      await openRoute("CommunitySettings");
      await press("Keluar dari komunitas");
      await capture("leave");
    },
  },
  {
    name: "join",
    login: "organizer",
    async run({ pressTab, press, fill, waitForText, capture }) {
      await pressTab("Komunitas");
      await capture("welcome");
      await press("Gabung dengan kode");
      await fill("Kode gabung", "ZZZZ-9999");
      await press("Lihat komunitas");
      await waitForText("Kode tidak dikenal");
      await capture("join-unknown-code");
      await fill("Kode gabung", "jaks-2345");
      await press("Lihat komunitas");
      await waitForText("Ajukan bergabung");
      await capture("join-preview");
      await press("Ajukan bergabung");
      await waitForText("Menunggu persetujuan");
      await capture("application");
      await press("Batalkan permintaan");
      await waitForText("Maju bersama komunitas");
    },
  },
  {
    name: "create",
    login: "member",
    async run({ page, pressTab, press, fill, waitForText, capture }) {
      await pressTab("Komunitas");
      await press("Komunitas saya");
      await press("Buat komunitas");
      await capture("create");
      await fill("Nama komunitas", "Laundry Kemang Bersatu");
      await press("Simpan komunitas");
      await waitForText("Undang anggota pertama");
      await capture("new-home");
      await press("Atur iuran bulanan");
      await press("50.000");
      await capture("plan-new");
      await press("Simpan iuran");
      await press("Terbitkan iuran sekarang");
      await capture("issue-dues");
      await press("Terbitkan tagihan");
      await waitForText("0 dari 1 lunas");
      await press("Kas");
      await page.getByText("Tagihan baru").waitFor({ state: "hidden" });
      await capture("cash-book-empty");
      await press("Kembali");
      await press("Anggota");
      await press("Tambah anggota");
      await fill("Nama usaha", "Bangka Laundry");
      await press("Simpan anggota");
      await press("Bangka Laundry");
      await capture("later-joiner");
      await press("Tagihkan");
      await capture("later-joiner-bill");
    },
  },
];
